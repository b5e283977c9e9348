import { z } from "zod";
import routeRecords from "@/content/collections/routes.json";
import themeRecords from "@/content/collections/themes.json";
import type { GetText } from "@/lib/i18n/content-text";
import { REGIONS } from "@/lib/places/regions";
import { SEASONS } from "./seasons";
import type { SignatureRoute, Theme } from "./types";

const themeSchema = z.object({
  id: z.string(),
  kind: z.enum(["theme", "season", "tv"]),
  season: z.enum(SEASONS).nullable().default(null),
  motif: z.string(),
  palette: z.string().nullable().default(null),
  placeIds: z.array(z.string()),
});

const routeSchema = z.object({
  id: z.string(),
  region: z.enum(REGIONS),
  motif: z.string(),
  orderedPlaceIds: z.array(z.string()),
});

function getCollectionText(id: string, getText: GetText): Pick<Theme, "title" | "guide"> {
  return { title: getText(id, "title"), guide: getText(id, "guide") };
}

export function listBundledThemes(getText: GetText): Theme[] {
  return themeRecords.map((record) => ({
    ...themeSchema.parse(record),
    ...getCollectionText(record.id, getText),
  }));
}

export function listBundledRoutes(getText: GetText): SignatureRoute[] {
  return routeRecords.map((record) => ({
    ...routeSchema.parse(record),
    ...getCollectionText(record.id, getText),
  }));
}
