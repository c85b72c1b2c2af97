import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar, Icon, ListRow, TextPromptSheet } from "../../components";
import { useCurrentMember } from "../../hooks/useSession";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectAccount } from "../../store/selectors/sessionSelectors";
import { updateRecord } from "../../store/thunks/writeThunks";

export function ProfileRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const member = useCurrentMember();
  const { email } = useAppSelector(selectAccount);
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ListRow
        leading={<Avatar person={member} />}
        title={member.name}
        subtitle={email}
        trailing={<Icon name="pencil-outline" size={20} />}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <TextPromptSheet
          title={t("account.changeName")}
          label={t("auth.yourName")}
          initialText={member.name}
          onSave={(name) => dispatch(updateRecord("members", member, { name }))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
