import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { Legend, type LegendItem } from '@/components/charts/Legend';
import { getNightStatus } from '@/components/nights/nightStatus';
import { useColor } from '@/components/ui/useColor';
import { capitalize } from '@/domain/format';
import { METRICS } from '@/domain/metrics';
import { getStageLabel } from '@/domain/stageLabel';
import type { Trend } from '@/domain/trend';
import { SPAN_START_FIELDS } from '@/domain/trendSchedule';
import { useShadeColors } from '../hooks/useShadeColors';
import { SHADES, type Shade, type ShadedSegment } from '../nightColumns';

const SPAN_LABELS = { onsetMinutesFromMidnight: 'Asleep', bedtimeMinutesFromMidnight: 'In bed' };

interface NightLegendProps {
  trend: Trend;
  columns: ShadedSegment[][];
  hasNotes: boolean;
}

/** Names the shades and marks that the chart shows, and no others. */
export function NightLegend({ trend, columns, hasNotes }: NightLegendProps): ReactElement {
  const colors = useShadeColors();
  const markColor = useColor('foreground');
  const labels = getShadeLabels(trend);
  const segments = columns.flat();
  const items = SHADES.filter((shade) => segments.some((segment) => segment.shade === shade)).map(
    (shade): LegendItem => ({ label: labels[shade], color: colors[shade] }),
  );
  if (hasNotes) items.push({ label: 'Has a note', color: markColor, shape: 'smallDot' });
  return <Legend items={items} />;
}

function getShadeLabels({ field, points }: Trend): Record<Shade, string> {
  const startField = SPAN_START_FIELDS[field];
  const statuses = uniq(points.flatMap(({ night }) => getNightStatus(night) ?? []));
  const coreLabels = uniq(
    points.flatMap(({ night }) => (night.hasStages ? getStageLabel('core', night.sourceName) : [])),
  );
  return {
    value: startField ? SPAN_LABELS[startField] : METRICS[field].label,
    deep: 'Deep',
    core: coreLabels.join(' or '),
    rem: 'REM',
    unstaged: 'No stages',
    uncounted: capitalize(statuses.join(' or ').toLowerCase()),
  };
}
