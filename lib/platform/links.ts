export type LinksAdapter = object;
