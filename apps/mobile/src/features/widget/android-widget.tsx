// react-native-android-widget calls these components itself: they can use neither hooks nor fragments.
import type { FeedSummary, Language } from '@festival-tables/domain';
import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import { widget as germanTexts } from '../../i18n/de/widget';
import { widget as englishTexts } from '../../i18n/en/widget';
import { MediumCounts, Notice, type NoticeContent, SmallCounts } from './android-widget-layouts';
import { buildBackgroundSvg } from './widget-svg';
import { BOARD_URL } from './widget-constants';

const MAX_PADDING = 14;
const MIN_MEDIUM_WIDTH = 240;
const TEXTS = { en: englishTexts, de: germanTexts };

interface AndroidWidgetProps {
  summary: FeedSummary | null;
  language: Language;
  colorScheme: 'light' | 'dark';
  nowMs: number;
  width: number;
  height: number;
}

export function AndroidWidget(props: AndroidWidgetProps): ReactElement {
  const { colorScheme, width, height } = props;
  const padding = Math.min(MAX_PADDING, width / 10, height / 10);
  const { body, accessibilityLabel } = buildBody(props, padding);
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: BOARD_URL }}
      accessibilityLabel={accessibilityLabel}
      style={{ width, height }}
    >
      <SvgWidget svg={buildBackgroundSvg(width, height, colorScheme)} style={{ width, height }} />
      <FlexWidget style={{ width, height, padding }}>{body}</FlexWidget>
    </OverlapWidget>
  );
}

interface WidgetBody {
  body: ReactElement;
  /** The widget is drawn as a bitmap, so this is all that a screen reader gets. */
  accessibilityLabel: string;
}

function buildBody(
  { summary, language, nowMs, width, height }: AndroidWidgetProps,
  padding: number,
): WidgetBody {
  const size = { width: width - 2 * padding, height: height - 2 * padding };
  const isMedium = width >= MIN_MEDIUM_WIDTH;

  function buildNoticeBody(notice: NoticeContent): WidgetBody {
    return {
      body: <Notice notice={notice} isMedium={isMedium} {...size} />,
      accessibilityLabel: `${notice.caption} ${notice.title}`,
    };
  }

  if (summary === null) {
    const { noDataCaption, noDataTitle } = TEXTS[language];
    return buildNoticeBody({ icon: 'refresh', caption: noDataCaption, title: noDataTitle });
  }
  const content = summary.content[language];
  if (content.notice) return buildNoticeBody(content.notice);

  const isStale = nowMs >= summary.staleAtMs;
  const Counts = isMedium ? MediumCounts : SmallCounts;
  return {
    body: <Counts content={content} isStale={isStale} {...size} />,
    accessibilityLabel: `${content.headline}. ${isStale ? content.staleText : content.updatedText}`,
  };
}
