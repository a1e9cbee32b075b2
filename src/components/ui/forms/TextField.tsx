import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { withUniwind } from 'uniwind';
import { countCharacters } from '@/domain/notes';
import { AppText } from '../AppText';
import { useColor } from '../useColor';
import { FieldError } from './FieldError';

const SheetTextInput = withUniwind(BottomSheetTextInput);

interface TextFieldProps extends TextInputProps {
  accessibilityLabel: string;
  value: string;
  error?: string;
  /** Shows a count. Longer text is kept, so that a paste loses nothing, and fails validation. */
  characterLimit?: number;
  /** A sheet moves above the keyboard only for its own kind of input. */
  isInSheet?: boolean;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { error, characterLimit, isInSheet, ...inputProps } = props;
  const Input = isInSheet ? SheetTextInput : TextInput;
  const characterCount = countCharacters(props.value.trim());
  return (
    <View className="gap-1.5">
      <View
        className={cn(
          'rounded-2xl border bg-default',
          !props.multiline && 'flex-row items-center',
          error ? 'border-danger' : 'border-transparent',
        )}
      >
        <Input
          placeholderTextColor={useColor('muted')}
          selectionColor={useColor('accent')}
          maxFontSizeMultiplier={2}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={cn(
            'px-4 py-3 font-normal text-[16px] text-foreground',
            props.multiline ? 'max-h-40 min-h-20' : 'min-h-12 min-w-0 flex-1',
          )}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            color={characterCount > characterLimit ? 'danger' : 'muted'}
            accessibilityLabel={`${characterCount} of ${characterLimit} characters`}
            className={cn('pr-4 text-right tabular-nums', props.multiline && 'pb-2.5')}
          >
            {characterCount} / {characterLimit}
          </AppText>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}
