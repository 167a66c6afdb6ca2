import type { WidgetBar, WidgetContent } from '@festival-tables/domain';
import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { WIDGET_FONTS } from './widget-constants';
import { buildIconSvg, type WidgetIcon } from './widget-svg';

const FOREGROUND = { normal: '#FFFFFF', secondary: '#DCE8F7', stale: '#B4C6DE' } as const;

/** The headline, the update time and the two lines of text around each bar. */
const MEDIUM_TEXT_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 44;
const BAR_GAP = 8;

/** The mean character width of Barlow Semi Condensed in a widget's texts, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.42;

interface Size {
  width: number;
  height: number;
}

interface CountsProps extends Size {
  content: WidgetContent;
  isStale: boolean;
}

export function SmallCounts({ content, isStale, width, height }: CountsProps): ReactElement {
  const color = isStale ? FOREGROUND.stale : FOREGROUND.normal;
  // Digits are wider than the mean character, and the label takes about as much room as 1.5 of them.
  const countSize = Math.min(54, height * 0.46, width / ((content.freeCount.length + 1.5) * 0.52));
  const labelSize = countSize * 0.42;
  return (
    <FlexWidget style={{ width, height, justifyContent: 'space-between' }}>
      <FlexWidget>
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end', flexGap: 5 }}>
          <Line
            text={content.freeCount}
            style={{ color, fontFamily: WIDGET_FONTS.count, fontSize: countSize }}
          />
          <Line
            text={content.freeLabel}
            // Aligns the baselines: the font's descent is a fifth of its size.
            style={{
              color,
              fontFamily: WIDGET_FONTS.strong,
              fontSize: labelSize,
              marginBottom: (countSize - labelSize) / 5,
            }}
          />
        </FlexWidget>
        <Line
          text={content.detail}
          style={{ color, fontFamily: WIDGET_FONTS.strong, fontSize: fitFontSize(content.detail, width, 15) }}
        />
      </FlexWidget>
      <UpdateTime content={content} isStale={isStale} width={width} />
    </FlexWidget>
  );
}

export function MediumCounts({ content, isStale, width, height }: CountsProps): ReactElement {
  const color = isStale ? FOREGROUND.stale : FOREGROUND.normal;
  const maxBarSize = {
    width: Math.min(MAX_BAR_WIDTH, width / content.bars.length - BAR_GAP),
    height: height - MEDIUM_TEXT_HEIGHT,
  };
  return (
    <FlexWidget style={{ width, height, justifyContent: 'space-between' }}>
      <FlexWidget>
        <Line
          text={content.headline}
          style={{
            color,
            fontFamily: WIDGET_FONTS.count,
            fontSize: fitFontSize(content.headline, width, 25),
          }}
        />
        <UpdateTime content={content} isStale={isStale} width={width} />
      </FlexWidget>
      <FlexWidget style={{ width, flexDirection: 'row', alignItems: 'flex-end' }}>
        {content.bars.map((bar) => (
          <Bar key={bar.label} bar={bar} color={color} maxSize={maxBarSize} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

export interface NoticeContent {
  icon: WidgetIcon;
  caption: string;
  title: string;
}

interface NoticeProps extends Size {
  notice: NoticeContent;
  isMedium: boolean;
}

export function Notice({ notice, isMedium, width, height }: NoticeProps): ReactElement {
  const iconSize = Math.min(30, height / 4);
  const titleSize = isMedium ? fitFontSize(notice.title, width, 25) : Math.min(20, width / 6.5);
  return (
    <FlexWidget style={{ width, height, justifyContent: 'space-between' }}>
      <SvgWidget svg={buildIconSvg(notice.icon)} style={{ width: iconSize, height: iconSize }} />
      <FlexWidget>
        <Line
          text={notice.caption}
          style={{ color: FOREGROUND.secondary, fontSize: Math.max(11, titleSize * 0.72) }}
        />
        <TextWidget
          text={notice.title}
          maxLines={2}
          allowFontScaling={false}
          style={{ color: FOREGROUND.normal, fontFamily: WIDGET_FONTS.strong, fontSize: titleSize }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

function UpdateTime({ content, isStale, width }: Omit<CountsProps, 'height'>): ReactElement {
  if (!isStale)
    return <Line text={content.updatedText} style={{ color: FOREGROUND.secondary, fontSize: 12 }} />;

  const iconSize = 13;
  const gap = 3;
  const fontSize = fitFontSize(content.staleText, width - iconSize - gap, 12);
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: gap }}>
      <SvgWidget svg={buildIconSvg('clock')} style={{ width: iconSize, height: iconSize }} />
      <Line
        text={content.staleText}
        style={{ color: FOREGROUND.normal, fontFamily: WIDGET_FONTS.strong, fontSize }}
      />
    </FlexWidget>
  );
}

interface BarProps {
  bar: WidgetBar;
  color: `#${string}`;
  maxSize: Size;
}

function Bar({ bar, color, maxSize }: BarProps): ReactElement {
  const height = Math.max(MIN_BAR_HEIGHT, bar.fraction * maxSize.height);
  return (
    <FlexWidget style={{ flex: 1, width: 0, alignItems: 'center', flexGap: 2 }}>
      <Line text={bar.count} style={{ color, fontFamily: WIDGET_FONTS.strong, fontSize: 13 }} />
      <FlexWidget style={{ width: maxSize.width, height, borderRadius: 4, backgroundColor: color }} />
      <Line text={bar.label} style={{ color: FOREGROUND.secondary, fontSize: 11 }} />
    </FlexWidget>
  );
}

function Line({ text, style }: { text: string; style: TextWidgetStyle }): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      // A widget cannot grow or scroll, so its text follows its size and not the system's font scale.
      allowFontScaling={false}
      style={{ fontFamily: WIDGET_FONTS.regular, ...style }}
    />
  );
}

function fitFontSize(text: string, width: number, maxFontSize: number): number {
  return Math.min(maxFontSize, width / (text.length * CHARACTER_WIDTH_RATIO));
}
