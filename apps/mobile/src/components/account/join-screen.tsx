import type { Profile } from '@meercart/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isDuplicate, newcomersTo } from '../../lib/account-join';
import { formatNames } from '../../locales/format-list';
import { useServices } from '../../services/services';
import { signOut } from '../../store/account-store';
import { useMemberStore } from '../../store/member-store';
import { joinAccount } from '../../store/sync-store';
import { describeNeeds } from '../household/describe-needs';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { ConfirmDialog } from '../ui/dialog';
import { PageTitle } from '../ui/page-title';
import { RowText } from '../ui/row-text';
import { Rows } from '../ui/rows';
import { ScreenHeader } from '../ui/screen-header';
import { Section } from '../ui/section';
import { ToggleRow } from '../ui/toggle';

interface JoinScreenProps {
  email: string;
  accountProfiles: Profile[];
}

/** Asks which of this phone's members go into an account that it has not synced with. */
export function JoinScreen({ email, accountProfiles }: JoinScreenProps) {
  const { t } = useTranslation();
  const services = useServices();
  const members = useMemberStore((store) => store.members);
  const [choices, setChoices] = useState(new Map<string, boolean>());
  const [isConfirming, setIsConfirming] = useState(false);

  const rows = newcomersTo(accountProfiles, members).map((member) => {
    const isCopy = isDuplicate(member, accountProfiles);
    return { member, isCopy, joins: choices.get(member.id) ?? !isCopy };
  });
  const leftOut = rows.filter(({ joins }) => !joins);
  const lost = leftOut.filter(({ isCopy }) => !isCopy).map((row) => row.member);
  const join = () =>
    joinAccount(
      services,
      leftOut.map(({ member }) => member.id),
    );

  return (
    <AppScreen
      header={<ScreenHeader title={t('account.title')} />}
      footer={
        <>
          <AppButton
            label={t('account.join.add', {
              count: rows.length - leftOut.length,
            })}
            onPress={lost.length > 0 ? () => setIsConfirming(true) : join}
          />
          <AppButton
            variant="secondary"
            label={t('account.join.cancel')}
            onPress={() => signOut(services.auth)}
          />
        </>
      }
    >
      <PageTitle
        title={t('account.join.title')}
        detail={t('account.join.body', { email })}
      />
      <Section title={t('account.join.onPhone')} hint={t('account.join.hint')}>
        <Rows>
          {rows.map(({ member, isCopy, joins }) => (
            <ToggleRow
              key={member.id}
              title={member.name}
              detail={
                isCopy ? t('account.join.duplicate') : describeNeeds(t, member)
              }
              isOn={joins}
              onChange={(isOn) =>
                setChoices(new Map(choices).set(member.id, isOn))
              }
            />
          ))}
        </Rows>
      </Section>
      {accountProfiles.length > 0 && (
        <Section title={t('account.join.inAccount')}>
          <Rows>
            {accountProfiles.map((member) => (
              <View key={member.id} className="flex-row py-3">
                <RowText
                  title={member.name}
                  detail={describeNeeds(t, member)}
                />
              </View>
            ))}
          </Rows>
        </Section>
      )}
      {isConfirming && (
        <LeaveOutDialog
          members={lost}
          onConfirm={join}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </AppScreen>
  );
}

interface LeaveOutDialogProps {
  members: Profile[];
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

function LeaveOutDialog({ members, ...actions }: LeaveOutDialogProps) {
  const { t } = useTranslation();
  const names = members.map(({ name }) => name);
  const lines = members.map((member) =>
    t('account.join.confirmLine', {
      name: member.name,
      needs: describeNeeds(t, member),
    }),
  );
  return (
    <ConfirmDialog
      title={t('account.join.confirmTitle', { names: formatNames(t, names) })}
      body={t('account.join.confirmBody', { members: lines.join('\n') })}
      confirmLabel={t('account.join.confirm')}
      {...actions}
    />
  );
}
