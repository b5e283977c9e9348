from typing import NamedTuple

from nadeuri.core.enums import Region


class RegionExtent(NamedTuple):
    """A bounding box in degrees, with about 1 km of margin for piers and beaches."""

    south: float
    north: float
    west: float
    east: float
    address_prefix: str

    def contains_point(self, lat: float, lng: float) -> bool:
        return self.south <= lat <= self.north and self.west <= lng <= self.east


REGION_EXTENTS = {
    Region.SEOUL: RegionExtent(37.42, 37.71, 126.75, 127.20, "서울"),
    Region.BUSAN: RegionExtent(34.98, 35.40, 128.78, 129.32, "부산"),
    Region.GYEONGGI: RegionExtent(36.88, 38.30, 126.37, 127.86, "경기"),
    Region.INCHEON: RegionExtent(37.01, 37.99, 124.60, 126.81, "인천"),
    Region.DAEJEON: RegionExtent(36.17, 36.51, 127.23, 127.57, "대전"),
    Region.ULSAN: RegionExtent(35.32, 35.74, 128.96, 129.48, "울산"),
    Region.SOKCHO: RegionExtent(38.11, 38.24, 128.41, 128.63, "강원"),
    Region.YANGYANG: RegionExtent(37.85, 38.17, 128.39, 128.82, "강원"),
    Region.GANGNEUNG: RegionExtent(37.49, 37.93, 128.57, 129.08, "강원"),
    # The national park spans Sokcho, Yangyang, Inje and Goseong.
    Region.SEORAKSAN: RegionExtent(37.98, 38.30, 128.22, 128.61, "강원"),
}
