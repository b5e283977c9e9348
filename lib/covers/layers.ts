import type { CoverColorRole } from "@/lib/covers/palettes";

/** One SVG path node: stroked when strokeWidth is set, otherwise filled. */
export interface Layer<Role extends string = CoverColorRole> {
  role: Role;
  path: string;
  strokeWidth?: number;
  opacity?: number;
}

/** Overlapping paths must all run clockwise, or the nonzero fill rule leaves a hole. */
export function fillPaths<Role extends string>(role: Role, ...paths: string[]): Layer<Role> {
  return { role, path: paths.join("") };
}

export function tintPaths<Role extends string>(
  role: Role,
  opacity: number,
  ...paths: string[]
): Layer<Role> {
  return { role, opacity, path: paths.join("") };
}

export function strokePaths<Role extends string>(
  role: Role,
  strokeWidth: number,
  ...paths: string[]
): Layer<Role> {
  return { role, strokeWidth, path: paths.join("") };
}
