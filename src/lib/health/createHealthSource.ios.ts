export { createHealthKitSource as createHealthSource } from './healthKitSource';
