import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetItemSavedMutation, type SaveTarget } from '../../api/content';
import { useMemberAction } from '../../hooks/useMemberAction';
import { IconButton } from '../IconButton';
import { useToast } from '../Toast';

/** Changes at once, and goes back if the server refuses. `isSaved` is the server's value. */
export function SaveButton({ isSaved, ...target }: SaveTarget & { isSaved: boolean }) {
  const { t } = useTranslation();
  const runMemberAction = useMemberAction();
  const showToast = useToast();
  const [setItemSaved] = useSetItemSavedMutation();
  const [requestedValue, setRequestedValue] = useState<boolean>();
  if (requestedValue === isSaved) setRequestedValue(undefined);
  const isShownAsSaved = requestedValue ?? isSaved;

  async function toggleSaved() {
    const nextValue = !isShownAsSaved;
    setRequestedValue(nextValue);
    const { error } = await setItemSaved({ ...target, isSaved: nextValue });
    if (error) {
      setRequestedValue(undefined);
      throw error;
    }
    showToast({ message: t(nextValue ? 'content.saved' : 'content.unsaved') });
  }

  return (
    <IconButton
      icon={Bookmark}
      label={t(isShownAsSaved ? 'content.unsave' : 'content.save')}
      color={isShownAsSaved ? 'saved' : 'primary'}
      isFilled={isShownAsSaved}
      onPress={() => runMemberAction(toggleSaved)}
    />
  );
}
