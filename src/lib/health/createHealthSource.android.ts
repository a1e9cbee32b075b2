export { createHealthConnectSource as createHealthSource } from './healthConnectSource';
