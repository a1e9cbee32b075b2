import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow, ListSection } from '@/components/ui/List';
import { ConfirmDialog } from '@/components/ui/overlays/ConfirmDialog';
import { formatCount } from '@/domain/format';
import type { Tag } from '@/domain/notes';
import { Screen } from '@/layouts/Screen.layout';
import { countTaggedNights, deleteTag } from '@/stores/notes/tag.actions';
import { useTags } from '@/stores/notes/useTags';
import { useSession } from '@/stores/session/SessionContext';
import { TagLabelDialog } from './components/TagLabel.dialog';

type OpenDialog = { kind: 'label'; tag?: Tag } | { kind: 'delete'; tag: Tag; nightCount: number };

export function ManageTagsScreen(): ReactElement {
  const session = useSession();
  const tags = useTags();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);

  async function confirmDeletion(tag: Tag): Promise<void> {
    setDialog({ kind: 'delete', tag, nightCount: await countTaggedNights(session, tag) });
  }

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
          {dialog?.kind === 'delete' && (
            <ConfirmDialog
              title={`Delete “${dialog.tag.label}”?`}
              message={
                dialog.nightCount === 0
                  ? 'No night uses this tag.'
                  : `It will be removed from ${formatCount(dialog.nightCount, 'night')}. The rest of each note stays.`
              }
              confirmLabel="Delete tag"
              onCancel={closeDialog}
              onConfirm={() => {
                closeDialog();
                void deleteTag(session, dialog.tag);
              }}
            />
          )}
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
            <ListRow
              key={tag.id}
              title={tag.label}
              suffix={
                <View className="-my-2 -mr-2 flex-row">
                  <IconButton
                    icon={Pencil}
                    accessibilityLabel={`Rename ${tag.label}`}
                    onPress={() => setDialog({ kind: 'label', tag })}
                  />
                  <IconButton
                    icon={Trash}
                    accessibilityLabel={`Delete ${tag.label}`}
                    onPress={() => confirmDeletion(tag)}
                  />
                </View>
              }
            />
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
