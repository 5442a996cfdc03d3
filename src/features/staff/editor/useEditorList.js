import { useEffect, useState } from "react";
import { getContentTitle } from "../../../../domain/content/types.js";
import {
  foldText,
  matchesTerms,
  pickSearchToken,
  splitSearchTerms,
} from "../../../../domain/search.js";
import { getTownDay, toInstant } from "../../../../domain/townTime.js";
import { useDebounce } from "../../../hooks/useDebounce.js";
import { useLiveList } from "../../../hooks/useLiveList.js";
import { useGetEditorListQuery } from "../../../redux/editorApi.js";

/** Lists items by title. The server matches one word of `searchText`; the others are matched here. */
export function useEditorList({
  contentType,
  status,
  searchText,
  isPast = false,
}) {
  const settledText = useDebounce(searchText);
  const [todayStart] = useState(() => toInstant(getTownDay(Date.now())));
  const { query, items, loadMore } = useLiveList(useGetEditorListQuery, {
    contentType,
    status,
    searchToken: pickSearchToken(settledText),
    period:
      contentType === "events" ? { instant: todayStart, isPast } : undefined,
  });

  const terms = splitSearchTerms(settledText);
  const matches = items.filter((item) =>
    matchesTerms(foldText(getContentTitle(contentType, item)), terms),
  );

  useEffect(() => {
    if (matches.length === 0) loadMore?.();
  });

  return { query, items: matches, onLoadMore: loadMore };
}
