import type { ReportBasis, ReportRequest, ReportStatus } from '@csf/contract/reports/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { MenuCard } from '@/components/base/MenuCard';
import { Row } from '@/components/base/Row';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import type { Tone } from '@/theme';
import { reportText } from './words';

const TONES: Record<ReportStatus, Tone> = {
  requested: 'warning',
  drafting: 'primary',
  published: 'success',
};

function StatusBadge({ status }: { status: ReportStatus }): ReactElement {
  return <Badge label={useText(reportText).statuses[status]} tone={TONES[status]} />;
}

interface ReportCardProps {
  report: ReportRequest;
  description?: string;
  onPress: () => void;
}

export function ReportCard({ report, description, onPress }: ReportCardProps): ReactElement {
  const text = useText(reportText);
  const format = useFormat();
  return (
    <MenuCard
      icon="document-text"
      title={text.name(format.day(report.createdAt))}
      description={description}
      onPress={onPress}
    >
      <StatusBadge status={report.status} />
    </MenuCard>
  );
}

/** The top of a report: its name, its status and the score that it speaks of. */
export function ReportHead({
  report,
}: {
  report: ReportRequest & { basis: ReportBasis | null };
}): ReactElement {
  const text = useText(reportText);
  const format = useFormat();
  const { basis } = report;
  return (
    <Card title={text.name(format.day(report.createdAt))} gap="sm">
      <StatusBadge status={report.status} />
      {basis && (
        <Row
          icon="speedometer"
          title={text.basis(basis.score, basis.grade)}
          subtitle={text.basisNote(basis.bureau, format.day(basis.fetchedAt))}
        />
      )}
    </Card>
  );
}
