import { ROADMAP_ITEMS } from '@meercart/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { refreshTally, useRoadmapStore } from '../../store/roadmap-store';
import { AppScreen } from '../ui/app-screen';
import { Notice } from '../ui/notice';
import { PageTitle } from '../ui/page-title';
import { Rows } from '../ui/rows';
import { ScreenHeader } from '../ui/screen-header';
import { RoadmapRow } from './roadmap-row';

export function RoadmapScreen() {
  const { t } = useTranslation();
  const { functions } = useServices();
  const hasFailed = useRoadmapStore((store) => store.hasFailed);
  useEffect(() => void refreshTally(functions), [functions]);

  // Below the list, so that its arrival moves no button from under a thumb.
  const failure = hasFailed && (
    <Notice
      isError
      icon={CloudOff}
      title={t('roadmap.failedTitle')}
      body={t('roadmap.failedBody')}
      onRetry={() => refreshTally(functions)}
    />
  );

  return (
    <AppScreen
      header={<ScreenHeader title={t('roadmap.title')} />}
      footer={failure}
    >
      <PageTitle title={t('roadmap.heading')} detail={t('roadmap.body')} />
      <Rows>
        {ROADMAP_ITEMS.map((item) => (
          <RoadmapRow key={item} item={item} />
        ))}
      </Rows>
    </AppScreen>
  );
}
