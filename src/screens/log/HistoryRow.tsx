import React, { type ReactElement } from 'react';
import { deliveredLine } from '../../components/log/logWords';
import { loggedAmount } from '../../components/product/productWords';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../components/useNavigate';
import type { Application } from '../../types/records/application';
import { formatDay } from '../../utils/base/dates';
import { dotted } from '../../utils/base/text';
import { totalDelivered } from '../../utils/lawn/log/delivered';
import type { Names } from '../../utils/lawn/log/seasonNames';
import { useFormat } from '../../utils/store/records/profile';
import { useRefusal } from '../../utils/store/records/selectors';

export function HistoryRow({ log, names }: { log: Application; names: Names }): ReactElement {
  const navigation = useNavigate();
  const format = useFormat();
  const refusal = useRefusal('application', log.id);
  const { lbPer1k, unknown } = totalDelivered([log]);
  const nutrients = unknown > 0 ? 'Nutrients unknown' : deliveredLine(lbPer1k, format);
  return (
    <ListRow
      title={`${formatDay(log.date)} · ${names.zones.get(log.zoneId)?.name ?? 'Unknown zone'}`}
      detail={dotted([loggedAmount(log, format), log.mixId && 'in a mix'])}
      onPress={() => navigation.navigate('LogEdit', { id: log.id })}
    >
      {nutrients !== '' && (
        <Text variant="small" tone="muted">
          {nutrients}
        </Text>
      )}
      {log.notes !== '' && (
        <Text variant="small" numberOfLines={2}>
          {log.notes}
        </Text>
      )}
      {refusal && <Text variant="small" tone="danger">{`Not synced: ${refusal}`}</Text>}
    </ListRow>
  );
}
