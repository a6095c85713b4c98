import { isRemoval } from '@meercart/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  heldAlerts,
  screenedProfile,
  type LocalRecord,
} from '../../lib/member-records';
import { formatList } from '../../locales/format-list';
import {
  dropHeldAllergies,
  keepHeldAllergies,
  useMemberStore,
} from '../../store/member-store';
import { AppButton } from '../ui/app-button';
import { Dialog } from '../ui/dialog';
import { useElapsed } from './use-elapsed';

const READING_TIME_MS = 700;

/** Asks, one member at a time, about each allergy that a sync would have taken off this phone. */
export function HeldAllergyDialog() {
  const { t } = useTranslation();
  const records = useMemberStore((store) => store.records);
  // Until the app next starts, or the record changes again.
  const [putOff, setPutOff] = useState<LocalRecord[]>([]);
  const record = [...records.values()].find(
    (each) => each.held && !putOff.includes(each),
  );
  if (!record) return null;

  const kind = isRemoval(record) ? 'member' : 'allergy';
  const allergies = heldAlerts(record).map((code) =>
    t(`requirements.${code}`).toLowerCase(),
  );
  const words = {
    name: screenedProfile(record)?.name,
    allergies: formatList(t, allergies),
  };
  const decideLater = () => setPutOff([...putOff, record]);

  return (
    <Dialog
      title={t(`account.held.${kind}Title`, words)}
      body={t(`account.held.${kind}Body`, words)}
      onCancel={decideLater}
    >
      <AppButton
        label={t('account.held.keep')}
        onPress={() => keepHeldAllergies(record.id)}
      />
      <DropButton
        key={record.id}
        label={t(`account.held.${kind}Drop`, words)}
        onPress={() => dropHeldAllergies(record.id)}
      />
      <AppButton
        variant="quiet"
        label={t('account.held.later')}
        onPress={decideLater}
      />
    </Dialog>
  );
}

/** The question appears unbidden, so a tap that was meant for something else must not answer it. */
function DropButton(props: { label: string; onPress: () => Promise<void> }) {
  const isReady = useElapsed(READING_TIME_MS);
  return <AppButton variant="secondary" disabled={!isReady} {...props} />;
}
