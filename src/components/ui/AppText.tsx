import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';
import { keepFiguresTogether } from './keepFiguresTogether';

const MAX_FONT_SCALE = 2;
/** The limit for text inside a shape of fixed size, such as a ring or a chart axis. */
export const FIXED_SHAPE_FONT_SCALE = 1.15;

const getTextClasses = tv({
  variants: {
    variant: {
      title: 'font-bold text-[30px] leading-9 tracking-tight',
      display: 'font-bold text-[26px] leading-8 tracking-tight',
      figure: 'font-bold text-[25px] leading-8 tracking-tight tabular-nums',
      heading: 'font-semibold text-lg leading-6',
      body: 'font-normal text-base leading-6',
      label: 'font-medium text-base leading-6',
      strong: 'font-semibold text-base leading-6 tabular-nums',
      detail: 'font-normal text-sm leading-5',
      caption: 'font-normal text-[13px] leading-[18px]',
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
