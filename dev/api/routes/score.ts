import { defineRoute } from "@/dev/api/define-route";

export const routes = [
  defineRoute("post", "/score", () => ({ score: 86, referenceKind: "synthetic" as const })),
];
