import { useState } from "react";

const FIRST_PAGE_SIZE = 25;

/**
 * Pages a query made by defineLiveListQuery. One listener keeps every loaded item
 * live; doubling its limit keeps the reads proportional to the items shown.
 * `loadMore` is undefined at the end of the list.
 */
export function useLiveList(useListQuery, argument = {}) {
  const argumentKey = JSON.stringify(argument);
  const [paging, setPaging] = useState(null);
  if (paging && paging.argumentKey !== argumentKey) setPaging(null);
  const maxCount =
    paging?.argumentKey === argumentKey ? paging.maxCount : FIRST_PAGE_SIZE;
  const query = useListQuery({ ...argument, maxCount });

  function loadMore() {
    if (query.currentData) setPaging({ argumentKey, maxCount: 2 * maxCount });
  }

  // `data` keeps the previous argument's result, which is right only while paging.
  const data = maxCount > FIRST_PAGE_SIZE ? query.data : query.currentData;
  return {
    query: { ...query, currentData: data },
    items: data?.items ?? [],
    loadMore: data?.hasMore ? loadMore : undefined,
  };
}
