import { insertWordJoiners } from "@/lib/i18n/word-joiners";

test.each([
  ["사직로 161", "사+직+로 161"],
  ["12번길", "12+번+길"],
  ["N서울타워", "N+서+울+타+워"],
  ["종로3가", "종+로+3+가"],
  ["景福宮(경복궁)へ行く", "景福宮(경+복+궁)へ行く"],
  ["Palace 1", "Palace 1"],
])("%s is joined as %s", (text, expectedText) => {
  expect(insertWordJoiners(text).replaceAll("\u2060", "+")).toBe(expectedText);
});
