import { emailSchema, parseCode } from "@/lib/account/credentials";

test.each([
  "048291",
  " 048 291\n",
  "048-291",
  "０４８２９１",
  "०४८२९१",
  "๐๔๘๒๙๑",
  "Enter this code in Nadeuri within 10 minutes to sign in:\n\n048291\n\nDon't share it.",
])("the code is read from %j", (text) => {
  expect(parseCode(text)).toBe("048291");
});

test("a partly typed code keeps its digits", () => {
  expect(parseCode("04a8")).toBe("048");
});

test.each([" name@example.com ", "ｎａｍｅ＠ｅｘａｍｐｌｅ．ｃｏｍ"])(
  "%j is a valid address",
  (text) => {
    expect(emailSchema.parse(text)).toBe("name@example.com");
  },
);

test.each(["", "name", "name@example", "na me@example.com"])("%j is not an address", (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});
