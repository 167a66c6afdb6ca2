import type { ListingNotificationData } from '@festival-tables/domain';
import { useIsFocused, useNavigation, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../ui/toast-context';
import { useFeed } from '../feed/feed-provider';
import { checkNotifiedListing } from '../notification-routing/check-notified-listing';

/** Longer than the default, because the user is still arriving in the app. */
const GONE_NOTICE_DURATION_MS = 7000;

type CheckState = 'loading' | 'checked' | 'unverified';

interface ListingCheck {
  checkState: CheckState;
  retryCheck: () => void;
}

/**
 * Fetches the feed when Table detail opens from a notification, or from a link to a listing that the cached
 * feed lacks (`isListingMissing`). A notification's table that is gone leads to the Board.
 */
export function useListingCheck(
  notification: ListingNotificationData | null,
  isListingMissing: boolean,
): ListingCheck {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const { refresh } = useFeed();
  const [checkState, setCheckState] = useState<CheckState>(
    notification || isListingMissing ? 'loading' : 'checked',
  );

  const handleGone = useEffectEvent(() => {
    // Leaving would also close a screen that a later notification opened on top, or an editor with a draft.
    const isEditorOpen = navigation.getState()?.routes.some(({ name }) => name === 'alert-editor');
    if (!isFocused || isEditorOpen) {
      setCheckState('checked');
      return;
    }
    router.dismissTo('/');
    showToast({ message: t('listingDetail.goneNotice'), durationMs: GONE_NOTICE_DURATION_MS });
  });

  useEffect(() => {
    if (checkState !== 'loading') return;
    let isCurrent = true;
    if (notification) {
      void checkNotifiedListing(notification, refresh).then((availability) => {
        if (!isCurrent) return;
        if (availability === 'gone') handleGone();
        else setCheckState(availability === 'open' ? 'checked' : 'unverified');
      });
    } else {
      void refresh().then((feed) => setCheckState(feed ? 'checked' : 'unverified'));
    }
    return () => {
      isCurrent = false;
    };
  }, [checkState, notification, refresh]);

  return { checkState, retryCheck: () => setCheckState('loading') };
}
