import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSection } from '@/components/ui/List';
import { PlainPressable } from '@/components/ui/PlainPressable';
import { formatCount } from '@/domain/format';
import type { Tag } from '@/domain/notes';
import { Screen } from '@/layouts/Screen.layout';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useTags } from '@/stores/notes/useTags';
import { DeleteTagDialog } from './components/DeleteTag.dialog';
import { TagLabelDialog } from './components/TagLabel.dialog';

type OpenDialog = { kind: 'label'; tag?: Tag } | { kind: 'delete'; tag: Tag };

export function ManageTagsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const tags = useTags();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);

  return (
    <Screen
      title="Manage tags"
      subtitle={formatCount(tags.length, 'tag')}
      headerActions={
        <IconButton
          isFilled
          icon={Plus}
          accessibilityLabel="New tag"
          onPress={() => setDialog({ kind: 'label' })}
        />
      }
      overlays={
        <>
          {dialog?.kind === 'label' && <TagLabelDialog tag={dialog.tag} onClose={closeDialog} />}
          {dialog?.kind === 'delete' && <DeleteTagDialog tag={dialog.tag} onClose={closeDialog} />}
        </>
      }
    >
      {tags.length === 0 ? (
        <EmptyState
          icon={Tags}
          title="No tags"
          message="Add one for a habit you want to follow, such as coffee or exercise."
        />
      ) : (
        <ListSection>
          {tags.map((tag) => (
            <View key={tag.id} className="flex-row items-center pr-2">
              <PlainPressable
                accessibilityLabel={tag.label}
                accessibilityHint="Opens the tag’s page"
                onPress={() => navigation.navigate('Tag', { tagId: tag.id })}
                className="min-h-14 flex-1 flex-row items-center gap-1 py-3 pl-4"
              >
                <AppText variant="label" className="shrink">
                  {tag.label}
                </AppText>
                <Icon icon={ChevronRight} color="muted" size={18} />
              </PlainPressable>
              <IconButton
                icon={Pencil}
                accessibilityLabel={`Rename ${tag.label}`}
                onPress={() => setDialog({ kind: 'label', tag })}
              />
              <IconButton
                icon={Trash}
                accessibilityLabel={`Delete ${tag.label}`}
                onPress={() => setDialog({ kind: 'delete', tag })}
              />
            </View>
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
