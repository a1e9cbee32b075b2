import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';
import { keepFiguresTogether } from './keepFiguresTogether';

export const MAX_FONT_SCALE = 2;
/** The limit for text inside a shape of fixed size, such as a ring or a chart axis. */
export const FIXED_SHAPE_FONT_SCALE = 1.15;
/** The limit for text that shares one line with controls, such as a pager's title or a row of tabs. */
export const SINGLE_LINE_FONT_SCALE = 1.3;

/** The size of typed text. It sets no line height, which misplaces the caret on iOS. */
export const INPUT_TEXT_CLASSES = 'text-[16px]';

export const getTextClasses = tv({
  variants: {
    variant: {
      hero: 'font-bold text-[34px] leading-10 tracking-tight tabular-nums',
      title: 'font-bold text-[30px] leading-9 tracking-tight',
      display: 'font-bold text-[26px] leading-8 tracking-tight',
      figure: 'font-bold text-[25px] leading-8 tracking-tight tabular-nums',
      tileFigure:
        'font-bold text-[20px] leading-8 tracking-tight tabular-nums min-[360px]:text-[25px]',
      unit: 'font-semibold text-sm leading-8 tracking-normal',
      headline: 'font-semibold text-[22px] leading-7',
      cardHeadline: 'font-semibold text-xl leading-[26px]',
      heading: 'font-semibold text-lg leading-6',
      subheading: 'font-semibold text-[17px] leading-6 tabular-nums',
      body: 'font-normal text-base leading-6',
      label: 'font-medium text-base leading-6',
      strong: 'font-semibold text-base leading-6 tabular-nums',
      callout: 'font-normal text-[15px] leading-[21px]',
      detail: 'font-normal text-sm leading-5',
      caption: 'font-normal text-[13px] leading-[18px]',
      footnote: 'font-normal text-xs leading-4',
      axis: 'font-normal text-[11px] leading-[14px] tabular-nums',
    },
    color: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      accent: 'text-accent',
      'accent-foreground': 'text-accent-foreground',
      success: 'text-success',
      warning: 'text-warning',
      danger: 'text-danger',
      white: 'text-white',
    },
  },
  defaultVariants: { variant: 'body', color: 'foreground' },
});

export type AppTextProps = TextProps & VariantProps<typeof getTextClasses>;

export function AppText({
  variant,
  color,
  className,
  children,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={variant === 'axis' ? FIXED_SHAPE_FONT_SCALE : MAX_FONT_SCALE}
      className={getTextClasses({ variant, color, className })}
      {...props}
    >
      {typeof children === 'string' ? keepFiguresTogether(children) : children}
    </Text>
  );
}

export function Heading(props: AppTextProps): ReactElement {
  return <AppText variant="heading" role="heading" {...props} />;
}
