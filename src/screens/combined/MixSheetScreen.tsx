import React, { type ReactElement } from 'react';
import { View } from 'react-native';
import { blockerHeadline } from '../../components/calculator/blockerWords';
import { NextSteps } from '../../components/calculator/NextSteps';
import { Notices, noticeText } from '../../components/calculator/Notices';
import { useOpenMode } from '../../components/calculator/useOpenMode';
import { useShare } from '../../components/calculator/useShare';
import { ZoneCheckpoints } from '../../components/calculator/ZoneCheckpoints';
import { nutrientsLine } from '../../components/product/nutrientWords';
import { SpreaderFold } from '../../components/spreader/SpreaderSection';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Fold } from '../../components/ui/Fold';
import { Notice } from '../../components/ui/Notice';
import { PanelText } from '../../components/ui/PanelText';
import { Screen } from '../../components/ui/Screen';
import { Steps } from '../../components/ui/Steps';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../components/useNavigate';
import { mixToLink } from '../../utils/drafts/mix/mixLink';
import { isPlanningYear } from '../../utils/drafts/mix/readRows';
import { spreadProductOf } from '../../utils/drafts/spreaderLink';
import { isCalibrated } from '../../utils/drafts/sprayer';
import { filledGal } from '../../utils/lawn/calculator/fills';
import { fingerprintOf, sheetFor } from '../../utils/lawn/mix/sheet';
import type { MixAmounts } from '../../utils/lawn/mix/totals';
import { selectMixLog, useMix } from '../../utils/store/calculator/mix';
import { selectSprayer } from '../../utils/store/calculator/sprayer';
import { useAppSelector } from '../../utils/store/hooks';
import { useFormat } from '../../utils/store/records/profile';
import { Checklists } from './Checklists';
import { checklistLines, jarTestSteps, LABEL_FIRST, sheetWords } from './sheetWords';
import { useMixNotices } from './useMixNotices';

function FilledSheet({ amounts }: { amounts: MixAmounts }): ReactElement {
  const navigation = useNavigate();
  const format = useFormat();
  const share = useShare('combined');
  const {
    draft,
    totals,
    area: { zones },
  } = useMix();
  const notices = useMixNotices();
  const sprayer = useAppSelector(state => selectSprayer(state, 'combined'));
  const sheet = sheetFor(amounts);
  const summary = [
    `For ${format.area(amounts.areaSqFt)}`,
    nutrientsLine(totals.nutrients, format),
  ].filter(Boolean);
  const words = sheetWords(sheet, format);
  const jarTest = jarTestSteps(sheet, format);

  const shareSheet = (): void =>
    share(
      [
        'Mix sheet',
        ...summary,
        ...notices.map(noticeText),
        ...(jarTest.length > 0 ? ['', 'Jar test', ...jarTest, LABEL_FIRST] : []),
        ...checklistLines(words),
      ],
      mixToLink(draft, amounts.areaSqFt, sprayer),
    );

  return (
    <Screen title="Mix sheet" panel={<PanelText variant="small">{summary.join('\n')}</PanelText>}>
      <Notices notices={notices} />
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
      <Checklists words={words} measures={fingerprintOf(amounts)} />
      {jarTest.length > 0 && (
        <Text variant="small" tone="muted">
          {LABEL_FIRST}
        </Text>
      )}
      {sheet.spread.length > 0 && (
        <View>
          {sheet.spread.map(({ id, name, per1k }) => (
            <SpreaderFold
              key={id}
              name={name}
              product={spreadProductOf(draft.rows.find(row => row.id === id)!)}
              lbPer1k={per1k}
            />
          ))}
        </View>
      )}
      {sheet.spread.map(({ id, name, amount }) => (
        <ZoneCheckpoints
          key={id}
          title={`${name}, zone by zone`}
          zones={zones}
          total={amount}
          print={format.weight}
        />
      ))}
      {amounts.fills.length > 0 && (
        <ZoneCheckpoints
          title="The spray, zone by zone"
          zones={zones}
          total={filledGal(amounts.fills)}
          fillSize={amounts.fills[0]!.gal}
          print={format.water}
        />
      )}
      <NextSteps selectLog={selectMixLog} doses={amounts.portions} zones={zones}>
        <Button label="Share" icon="share-variant" onPress={shareSheet} />
      </NextSteps>
    </Screen>
  );
}

export function MixSheetScreen(): ReactElement {
  const openMode = useOpenMode();
  const {
    draft,
    totals: { amounts },
  } = useMix();
  const year = isPlanningYear(draft);
  if (amounts.kind === 'amounts' && amounts.portions.length > 0 && !year) {
    return <FilledSheet amounts={amounts} />;
  }
  const next =
    amounts.kind === 'blocked' ? blockerHeadline(amounts.blocker) : 'Enter a product and its rate';
  return (
    <Screen title="Mix sheet">
      <EmptyState
        icon="format-list-checks"
        title="No mix yet"
        text={`${year ? 'Open one of the year’s feeds' : next} in combined mode.`}
      >
        <Button kind="main" label="Open combined mode" onPress={() => openMode('combined')} />
      </EmptyState>
    </Screen>
  );
}
