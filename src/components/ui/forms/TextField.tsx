import { Input } from 'heroui-native/input';
import { TextField as HeroTextField } from 'heroui-native/text-field';
import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';
import { countCharacters } from '@/domain/notes';
import { AppText, INPUT_TEXT_CLASSES, MAX_FONT_SCALE } from '../AppText';
import { FieldError } from './FieldError';
import { SheetInput } from './SheetInput';

interface TextFieldProps extends TextInputProps {
  accessibilityLabel: string;
  value: string;
  error?: string;
  /** Shows a count. Longer text is kept, so that a paste loses nothing, and fails validation. */
  characterLimit?: number;
  isInSheet?: boolean;
}

/** HeroUI's text field, with a required label. */
export function TextField(props: TextFieldProps): ReactElement {
  const { error, characterLimit, isInSheet, ...inputProps } = props;
  const FieldInput = isInSheet ? SheetInput : Input;
  return (
    <HeroTextField isInvalid={Boolean(error)}>
      <FieldInput
        variant="secondary"
        placeholderColorClassName="accent-muted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={cn(INPUT_TEXT_CLASSES, 'px-4 py-3', props.multiline && 'max-h-40 min-h-20')}
        {...inputProps}
      />
      <View className="flex-row gap-3">
        <FieldError message={error} />
        {characterLimit !== undefined && (
          <CharacterCount count={countCharacters(props.value.trim())} limit={characterLimit} />
        )}
      </View>
    </HeroTextField>
  );
}

function CharacterCount({ count, limit }: { count: number; limit: number }): ReactElement {
  return (
    <AppText
      variant="caption"
      color={count > limit ? 'danger' : 'muted'}
      accessibilityLabel={`${count} of ${limit} characters`}
      className="ml-auto shrink-0 px-1 tabular-nums"
    >
      {count} / {limit}
    </AppText>
  );
}
