import React, { type ReactElement } from 'react';
import { blockerHeadline } from '../../components/calculator/problemWords';
import { useOpenMode } from '../../components/calculator/useOpenMode';
import { useShare } from '../../components/calculator/useShare';
import { ZoneCheckpoints } from '../../components/calculator/ZoneCheckpoints';
import { nutrientsLine } from '../../components/product/nutrientWords';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Fold } from '../../components/ui/Fold';
import { Notice } from '../../components/ui/Notice';
import { PanelText } from '../../components/ui/PanelText';
import { Screen } from '../../components/ui/Screen';
import { Steps } from '../../components/ui/Steps';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../components/useNavigate';
import { mixParams } from '../../utils/drafts/mixLink';
import { isCalibrated } from '../../utils/drafts/sprayer';
import { ifGiven } from '../../utils/lawn/calculator/problems';
import { sheetFor } from '../../utils/lawn/mix/sheet';
import type { MixAmounts } from '../../utils/lawn/mix/totals';
import { useMix, type LiveMix } from '../../utils/store/calculator/mix';
import { selectSprayer } from '../../utils/store/calculator/sprayer';
import { useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { storedOf } from '../../utils/units/entries';
import { formatMeasure } from '../../utils/units/measures';
import { ChecklistSection } from './ChecklistSection';
import { MixNextSteps } from './MixNextSteps';
import { amountsLine, mixNotices, overLimitNotice } from './mixWords';
import { checklistsOf, clashNotices, jarTestSteps, LABEL_FIRST } from './sheetWords';

function FilledSheet({ mix, amounts }: { mix: LiveMix; amounts: MixAmounts }): ReactElement {
  const navigation = useNavigate();
  const format = useFormat();
  const share = useShare('combined');
  const sprayer = useAppSelector(selectSprayer);
  const tankGal = ifGiven(storedOf(sprayer.tank));
  const { totals, zones } = mix;
  const sheet = sheetFor(amounts, tankGal);
  const summary = [amountsLine(amounts, format), nutrientsLine(totals.nutrients, format)];
  const notices = [
    ...(totals.overLimit ? [overLimitNotice(totals.overLimit, format)] : []),
    ...clashNotices(sheet),
    ...mixNotices(totals, format),
  ];
  const lists = checklistsOf(sheet, format);
  const jarTest = jarTestSteps(sheet, format);

  const shareSheet = (): void =>
    share(
      [
        'Mix sheet',
        ...summary,
        ...notices.map(({ text }) => `Warning: ${text}`),
        ...(jarTest.length > 0 ? ['', 'Jar test', ...jarTest, LABEL_FIRST] : []),
        ...lists.flatMap(({ title, tasks }) => [
          '',
          title,
          ...tasks.map(({ text, hint }) => `☐ ${text}. ${hint ?? ''}`.trim()),
        ]),
      ],
      mixParams(mix.draft, mix.ground, tankGal),
    );

  return (
    <Screen title="Mix sheet" panel={<PanelText variant="small">{summary.join('\n')}</PanelText>}>
      {notices.map((notice, index) => (
        <Notice key={index} {...notice} />
      ))}
      {sheet.tank.some(row => row.material.pesticide) && !isCalibrated(sprayer) && (
        <Notice
          tone="caution"
          text="There is a pesticide in the tank, and the sprayer isn’t calibrated. The dose on the lawn depends on it."
        >
          <Button
            kind="plain"
            label="Calibrate the sprayer"
            onPress={() => navigation.navigate('CalibrateSprayer')}
          />
        </Notice>
      )}
      {jarTest.length > 0 && (
        <Fold title="First, the jar test" summary="15 minutes, before any mix that is new to you.">
          <Steps steps={jarTest} />
        </Fold>
      )}
      {lists.map(list => (
        // Ticks don't outlive the measures that they were made against.
        <ChecklistSection key={JSON.stringify(list)} {...list} />
      ))}
      {jarTest.length > 0 && (
        <Text variant="small" tone="muted">
          {LABEL_FIRST}
        </Text>
      )}
      {sheet.spread.map(({ id, name, amount }) => (
        <ZoneCheckpoints
          key={id}
          title={`${name}, zone by zone`}
          zones={zones}
          total={amount}
          print={lb => formatMeasure(lb, true, format)}
        />
      ))}
      {amounts.sprayGal !== null && (
        <ZoneCheckpoints
          title="The spray, zone by zone"
          zones={zones}
          total={amounts.sprayGal}
          fillSize={sheet.loads[0]!.gal}
          print={format.water}
        />
      )}
      <MixNextSteps mix={mix} amounts={amounts}>
        <Button label="Share" icon="share-variant" onPress={shareSheet} />
      </MixNextSteps>
    </Screen>
  );
}

export function MixSheetScreen(): ReactElement {
  const mix = useMix();
  const openMode = useOpenMode();
  const { amounts } = mix.totals;
  if (amounts.kind === 'amounts' && amounts.portions.length > 0) {
    return <FilledSheet mix={mix} amounts={amounts} />;
  }
  return (
    <Screen title="Mix sheet">
      <EmptyState
        icon="format-list-checks"
        title="No mix yet"
        text={`${amounts.kind === 'blocked' ? blockerHeadline(amounts.blocker) : 'Enter a product and its rate'} in combined mode.`}
      >
        <Button kind="main" label="Open combined mode" onPress={() => openMode('combined')} />
      </EmptyState>
    </Screen>
  );
}
