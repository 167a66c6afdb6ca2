import { EMPTY_CRITERIA } from '@festival-tables/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoredValue } from '../../store/store-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenScrollView } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useCloseScreen } from '../../ui/use-close-screen';
import { useFeed } from '../feed/feed-provider';
import { ConnectionRequired } from '../filters/connection-required';
import { AlertEditor } from './alert-editor';
import { useAlerts } from './use-alerts';

type EditorParams = Partial<Record<'id' | 'prefill', string>>;

/** `id` edits an alert; `prefill=filters` starts a new one from the Board's filter. */
export function AlertEditorScreen(): ReactNode {
  const params = useLocalSearchParams<EditorParams>();
  return <AlertEditorLoader key={params.id} params={params} />;
}

function AlertEditorLoader({ params }: { params: EditorParams }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const closeScreen = useCloseScreen();
  const { feed } = useFeed();
  const alerts = useAlerts();
  const [filter] = useStoredValue('filter');
  // Read once, so that the form stays while the screen slides away after a delete.
  const [alert] = useState(() => alerts.find(({ id }) => id === params.id));
  const isAlertMissing = params.id !== undefined && !alert;

  if (feed && !isAlertMissing) {
    const prefill = params.prefill === 'filters' ? filter : EMPTY_CRITERIA;
    return <AlertEditor feed={feed} alert={alert} initialCriteria={alert ?? prefill} />;
  }

  const title = t(params.id === undefined ? 'alerts.newAlert' : 'alerts.editor.editTitle');
  return (
    <Screen header={<ScreenHeader title={title} onBack={closeScreen} />}>
      <ScreenScrollView>
        {isAlertMissing ? (
          <EmptyState illustration="signpost" title={t('alerts.editor.missingTitle')}>
            <Button label={t('alerts.editor.showAlerts')} onPress={() => router.dismissTo('/alerts')} />
          </EmptyState>
        ) : (
          <ConnectionRequired />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
