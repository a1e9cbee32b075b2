import type { ReactElement } from 'react';
import { TrendChart } from '@/components/charts/TrendChart';
import { Heading } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { METRICS } from '@/domain/metrics';
import type { Trend } from '@/domain/trend';
import { useOpenNight } from '@/navigation/useOpenNight';

export function DurationCard({ trend }: { trend: Trend }): ReactElement | null {
  const openNight = useOpenNight();
  if (trend.points.length === 0) return null;
  return (
    <Card>
      <Heading>{METRICS[trend.field].label}</Heading>
      <TrendChart trend={trend} height={110} onOpenNight={openNight} />
    </Card>
  );
}
