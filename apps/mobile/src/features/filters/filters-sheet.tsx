import {
  type AlertValidationError,
  countActiveFilterGroups,
  type Criteria,
  EMPTY_CRITERIA,
  type FeedSnapshot,
  matchesCriteria,
  restrictCriteria,
} from '@festival-tables/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/services-context';
import { useStoredValue } from '../../store/store-context';
import { Button } from '../../ui/button';
import { ScreenScrollView } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { useShowToast } from '../../ui/toast-context';
import { useCloseScreen } from '../../ui/use-close-screen';
import { useAlertActions } from '../alerts/use-alerts';
import { useFeed, useNow } from '../feed/feed-provider';
import { ConnectionRequired } from './connection-required';
import { CriteriaForm } from './criteria-form';
import { FiltersFooter } from './filters-footer';

export function FiltersSheet(): ReactNode {
  const { t } = useTranslation();
  const { feed } = useFeed();
  if (feed) return <FilterEditor feed={feed} />;

  return (
    <Sheet title={t('filters.title')}>
      <ScreenScrollView>
        <ConnectionRequired />
      </ScreenScrollView>
    </Sheet>
  );
}

/** Edits a draft. The Board changes only on Apply or Save as alert. */
function FilterEditor({ feed }: { feed: FeedSnapshot }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { openListings } = useFeed();
  const { saveAlert } = useAlertActions();
  const nowMs = useNow();
  const showToast = useShowToast();
  const closeScreen = useCloseScreen();
  const [filter, setFilter] = useStoredValue('filter');
  // The form has no controls for the dates and tents of an earlier season.
  const [draft, setDraft] = useState(() => restrictCriteria(filter, feed) ?? EMPTY_CRITERIA);
  const [error, setError] = useState<AlertValidationError | null>(null);

  function changeDraft(criteria: Criteria): void {
    setDraft(criteria);
    setError(null);
  }

  function applyDraft(): void {
    setFilter(draft);
    closeScreen();
  }

  function saveDraftAsAlert(): void {
    const validationError = saveAlert({ criteria: draft });
    setError(validationError);
    haptics.playEffect(validationError ? 'warning' : 'success');
    if (validationError) return;
    showToast({ message: t('filters.alertCreated') });
    applyDraft();
  }

  return (
    <Sheet
      title={t('filters.title')}
      accessory={
        <Button
          label={t('filters.reset')}
          variant="text"
          isDisabled={countActiveFilterGroups(draft) === 0}
          onPress={() => changeDraft(EMPTY_CRITERIA)}
        />
      }
      footer={
        <FiltersFooter
          matchCount={openListings.filter((listing) => matchesCriteria(listing, draft)).length}
          error={error}
          onSaveAsAlert={saveDraftAsAlert}
          onApply={applyDraft}
        />
      }
    >
      <ScreenScrollView>
        <CriteriaForm
          criteria={draft}
          onChange={changeDraft}
          season={feed.season}
          tents={feed.tents}
          nowMs={nowMs}
        />
      </ScreenScrollView>
    </Sheet>
  );
}
