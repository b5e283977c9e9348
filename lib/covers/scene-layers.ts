import type { Layer } from "@/lib/covers/layers";
import type { CoverMotif } from "@/lib/covers/motifs";
import { drawGwanghwamun, drawSeoulTower, drawLotteTower, drawDdp } from "@/lib/covers/scenes/seoul";

const SCENES: Record<CoverMotif, () => Layer[]> = {
"palace": drawGwanghwamun,
"temple": drawGwanghwamun,
"pagoda": drawGwanghwamun,
"hanok": drawGwanghwamun,
"fortress": drawGwanghwamun,
"heritage": drawGwanghwamun,
"tomb": drawGwanghwamun,
"church": drawGwanghwamun,
"museum": drawGwanghwamun,
"ceramics": drawGwanghwamun,
"gallery": drawGwanghwamun,
"science": drawGwanghwamun,
"market": drawGwanghwamun,
"market-arcade": drawGwanghwamun,
"shopping": drawGwanghwamun,
"shopping-street": drawGwanghwamun,
"neighborhood": drawGwanghwamun,
"food": drawGwanghwamun,
"noodles": drawGwanghwamun,
"stew": drawGwanghwamun,
"cafe": drawGwanghwamun,
"cafe-terrace": drawGwanghwamun,
"teahouse": drawGwanghwamun,
"park": drawGwanghwamun,
"picnic": drawGwanghwamun,
"forest": drawGwanghwamun,
"garden": drawGwanghwamun,
"flower-field": drawGwanghwamun,
"waterside": drawGwanghwamun,
"lake": drawGwanghwamun,
"beach": drawGwanghwamun,
"cove": drawGwanghwamun,
"surf": drawGwanghwamun,
"harbor": drawGwanghwamun,
"lighthouse": drawGwanghwamun,
"island": drawGwanghwamun,
"mountain": drawGwanghwamun,
"waterfall": drawGwanghwamun,
"viewpoint": drawGwanghwamun,
"cable-car": drawGwanghwamun,
"theme-park": drawGwanghwamun,
"entertainment": drawGwanghwamun,
"aquarium": drawGwanghwamun,
"spa": drawGwanghwamun,
"airport": drawGwanghwamun,
"train": drawGwanghwamun,
"coach": drawGwanghwamun,
"gwanghwamun": drawGwanghwamun,
"seoul-tower": drawSeoulTower,
"lotte-tower": drawLotteTower,
"ddp": drawDdp,
"gwangan-bridge": drawGwanghwamun,
"gamcheon": drawGwanghwamun,
"hwaseong": drawGwanghwamun,
"chinatown": drawGwanghwamun,
"songdo": drawGwanghwamun,
"expo-bridge": drawGwanghwamun,
"hanbit-tower": drawGwanghwamun,
"whale": drawGwanghwamun,
"daewangam": drawGwanghwamun,
"naksansa": drawGwanghwamun,
"gyeongpo": drawGwanghwamun,
"jeongdongjin": drawGwanghwamun,
"ulsanbawi": drawGwanghwamun,
};

const layerCache = new Map<CoverMotif, readonly Layer[]>();

/** Builds a scene on first use, so app startup computes no path data. */
export function getSceneLayers(motif: CoverMotif): readonly Layer[] {
  const layers = layerCache.get(motif) ?? SCENES[motif]();
  layerCache.set(motif, layers);
  return layers;
}
