import type { Layer } from "@/lib/covers/layers";
import type { CoverMotif } from "@/lib/covers/motifs";
import { drawHwaseong, drawChinatown, drawSongdo } from "@/lib/covers/scenes/capital-area";
import { drawBeach, drawCove, drawSurf, drawHarbor, drawLighthouse, drawIsland } from "@/lib/covers/scenes/coast";
import { drawExpoBridge, drawHanbitTower } from "@/lib/covers/scenes/daejeon";
import { drawFood, drawNoodles, drawStew, drawCafe, drawTeahouse, drawGrill, drawSeafood, drawBakery } from "@/lib/covers/scenes/dining";
import { drawNaksansa, drawGyeongpo, drawJeongdongjin, drawUlsanbawi } from "@/lib/covers/scenes/gangwon";
import { drawPalace, drawTemple, drawPagoda, drawHanok, drawFortress, drawHeritage, drawTomb, drawChurch } from "@/lib/covers/scenes/historic";
import { drawThemePark, drawEntertainment, drawAquarium, drawSpa } from "@/lib/covers/scenes/leisure";
import { drawMountain, drawWaterfall, drawViewpoint, drawCableCar, drawTrail, drawHilltop } from "@/lib/covers/scenes/mountains";
import { drawMuseum, drawCeramics, drawGallery, drawScience } from "@/lib/covers/scenes/museums";
import { drawPark, drawPicnic, drawForest, drawGarden, drawFlowerField, drawWaterside, drawLake } from "@/lib/covers/scenes/parks";
import { drawGwanghwamun, drawSeoulTower, drawLotteTower, drawDdp } from "@/lib/covers/scenes/seoul";
import { drawGwanganBridge, drawGamcheon, drawWhale, drawDaewangam } from "@/lib/covers/scenes/southeast";
import { drawMarket, drawMarketArcade, drawShopping, drawShoppingStreet, drawNeighborhood, drawCafeTerrace } from "@/lib/covers/scenes/streets";
import { drawAirport, drawTrain, drawCoach } from "@/lib/covers/scenes/transport";

const SCENES: Record<CoverMotif, () => Layer[]> = {
"palace": drawPalace,
"temple": drawTemple,
"pagoda": drawPagoda,
"hanok": drawHanok,
"fortress": drawFortress,
"heritage": drawHeritage,
"tomb": drawTomb,
"church": drawChurch,
"museum": drawMuseum,
"ceramics": drawCeramics,
"gallery": drawGallery,
"science": drawScience,
"market": drawMarket,
"market-arcade": drawMarketArcade,
"shopping": drawShopping,
"shopping-street": drawShoppingStreet,
"neighborhood": drawNeighborhood,
"food": drawFood,
"noodles": drawNoodles,
"stew": drawStew,
"grill": drawGrill,
"seafood": drawSeafood,
"bakery": drawBakery,
"cafe": drawCafe,
"cafe-terrace": drawCafeTerrace,
"teahouse": drawTeahouse,
"park": drawPark,
"picnic": drawPicnic,
"forest": drawForest,
"garden": drawGarden,
"flower-field": drawFlowerField,
"waterside": drawWaterside,
"lake": drawLake,
"beach": drawBeach,
"cove": drawCove,
"surf": drawSurf,
"harbor": drawHarbor,
"lighthouse": drawLighthouse,
"island": drawIsland,
"mountain": drawMountain,
"trail": drawTrail,
"hilltop": drawHilltop,
"waterfall": drawWaterfall,
"viewpoint": drawViewpoint,
"cable-car": drawCableCar,
"theme-park": drawThemePark,
"entertainment": drawEntertainment,
"aquarium": drawAquarium,
"spa": drawSpa,
"airport": drawAirport,
"train": drawTrain,
"coach": drawCoach,
"gwanghwamun": drawGwanghwamun,
"seoul-tower": drawSeoulTower,
"lotte-tower": drawLotteTower,
"ddp": drawDdp,
"gwangan-bridge": drawGwanganBridge,
"gamcheon": drawGamcheon,
"hwaseong": drawHwaseong,
"chinatown": drawChinatown,
"songdo": drawSongdo,
"expo-bridge": drawExpoBridge,
"hanbit-tower": drawHanbitTower,
"whale": drawWhale,
"daewangam": drawDaewangam,
"naksansa": drawNaksansa,
"gyeongpo": drawGyeongpo,
"jeongdongjin": drawJeongdongjin,
"ulsanbawi": drawUlsanbawi,
};

const layerCache = new Map<CoverMotif, readonly Layer[]>();

/** Builds a scene on first use, so app startup computes no path data. */
export function getSceneLayers(motif: CoverMotif): readonly Layer[] {
  const layers = layerCache.get(motif) ?? SCENES[motif]();
  layerCache.set(motif, layers);
  return layers;
}
