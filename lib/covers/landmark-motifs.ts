import type { CoverMotif } from "@/lib/covers/motifs";

export const REGION_MOTIFS = new Map<string, CoverMotif>([
  ["seoul", "gwanghwamun"], ["busan", "gwangan-bridge"], ["gyeonggi", "hwaseong"], ["incheon", "chinatown"], ["daejeon", "expo-bridge"],
  ["ulsan", "whale"], ["sokcho", "lighthouse"], ["yangyang", "naksansa"], ["gangneung", "jeongdongjin"], ["seoraksan", "ulsanbawi"],
]);

/** Keyed by place id. */
export const LANDMARK_MOTIFS = new Map<string, CoverMotif>([
  ["gyeongbokgung", "gwanghwamun"],
]);
