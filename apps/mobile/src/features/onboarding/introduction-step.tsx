import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Platform,
  ScrollView,
  type ScrollViewInstance,
  useWindowDimensions,
  View,
} from 'react-native';

import { Button } from '../../ui/button';
import { useAnnouncement } from '../../ui/use-announcement';
import { useMotionDuration } from '../../ui/use-motion-duration';
import { OnboardingLayout, OnboardingPanel } from './onboarding-layout';
import { PageIndicator } from './page-indicator';
import { AlertPicture, BoardPicture, OfficialPagePicture } from './pictures';

export function IntroductionStep({ onFinish }: { onFinish: () => void }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isAnimated = useMotionDuration() > 0;
  const pagerRef = useRef<ScrollViewInstance>(null);
  // The page that a button press is scrolling to. The pages on the way must not become the current one.
  const targetIndexRef = useRef<number | null>(null);
  const [pageIndex, setPageIndex] = useState(0);

  const panels = [
    { artwork: <BoardPicture />, title: t('onboarding.board.title'), message: t('onboarding.board.message') },
    {
      artwork: <AlertPicture />,
      title: t('onboarding.alerts.title'),
      message: t('onboarding.alerts.message'),
    },
    {
      artwork: <OfficialPagePicture />,
      title: t('onboarding.independence.title'),
      message: t('onboarding.independence.message'),
      footnote: t('onboarding.independence.crashReporting'),
    },
  ];
  useAnnouncement(panels[pageIndex]?.title ?? null);

  const showPage = useCallback(
    (index: number) => {
      setPageIndex(index);
      targetIndexRef.current = index;
      pagerRef.current?.scrollTo({ x: index * width, animated: isAnimated });
    },
    [width, isAnimated],
  );

  useEffect(() => {
    if (Platform.OS !== 'android' || pageIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      showPage(pageIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [pageIndex, showPage]);

  function followSwipe(offset: number): void {
    const nearestIndex = Math.round(offset / width);
    const isAtRest = Math.abs(offset - nearestIndex * width) < 1;
    if (!isAtRest) return;
    if (targetIndexRef.current === null) setPageIndex(nearestIndex);
    else if (targetIndexRef.current === nearestIndex) clearTarget();
  }

  function clearTarget(): void {
    targetIndexRef.current = null;
  }

  const isLastPage = pageIndex === panels.length - 1;
  return (
    <OnboardingLayout
      controls={
        <>
          <PageIndicator pageIndex={pageIndex} pageCount={panels.length} />
          <Button
            label={t('onboarding.continue')}
            onPress={isLastPage ? onFinish : () => showPage(pageIndex + 1)}
          />
        </>
      }
    >
      <ScrollView
        ref={pagerRef}
        testID="onboarding-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScrollBeginDrag={clearTarget}
        onScroll={(event) => followSwipe(event.nativeEvent.contentOffset.x)}
      >
        {panels.map((panel, index) => (
          <View key={panel.title} aria-hidden={index !== pageIndex}>
            <OnboardingPanel {...panel} />
          </View>
        ))}
      </ScrollView>
    </OnboardingLayout>
  );
}
