import mdiArrowDown from "@iconify-icons/mdi/arrow-down.js";
import mdiArrowUp from "@iconify-icons/mdi/arrow-up.js";
import { IconButton } from "../../../../components/IconButton.js";
import { Stack } from "../../../../components/Layout.js";
import { useToast } from "../../../../components/Toast.js";
import {
  CONTENT_TYPES,
  getContentTitle,
} from "../../../../domain/content/types.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useMoveContentMutation } from "../../../redux/editorApi.js";

export function MoveButtons({ contentType, item, previousItem, nextItem }) {
  const { t, describeError } = useLocale();
  const showToast = useToast();
  const [moveContent] = useMoveContentMutation();
  const { orderGroupField } = CONTENT_TYPES[contentType];

  async function moveItem(direction) {
    const { error } = await moveContent({
      contentType,
      contentId: item.id,
      direction,
    });
    if (error) showToast(describeError(error));
  }

  function renderButton(direction, icon, neighbour) {
    return (
      <IconButton
        isOutlined
        icon={icon}
        label={t(`editor.move.${direction}`, {
          title: getContentTitle(contentType, item),
        })}
        disabled={
          !neighbour || neighbour[orderGroupField] !== item[orderGroupField]
        }
        onPress={() => moveItem(direction)}
      />
    );
  }

  return (
    <Stack gap="xs">
      {renderButton("up", mdiArrowUp, previousItem)}
      {renderButton("down", mdiArrowDown, nextItem)}
    </Stack>
  );
}
