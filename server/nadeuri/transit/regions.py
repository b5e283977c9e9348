"""Assigns routes to the regions that they reach, beyond those that their feed declares."""

from nadeuri.core.enums import Region
from nadeuri.transit.network import TransitNetwork

# (lat, lng, radius in meters) of a circle over the core of each region.
REGION_CORES = {
    Region.SEOUL: (37.55, 126.99, 10_000),
    Region.BUSAN: (35.15, 129.07, 12_000),
    Region.GYEONGGI: (37.28, 127.03, 15_000),
    Region.INCHEON: (37.46, 126.64, 9_000),
    Region.DAEJEON: (36.34, 127.39, 10_000),
    Region.ULSAN: (35.55, 129.31, 12_000),
    Region.SOKCHO: (38.19, 128.58, 3_500),
    Region.YANGYANG: (38.07, 128.64, 7_000),
    Region.GANGNEUNG: (37.76, 128.89, 10_000),
    Region.SEORAKSAN: (38.13, 128.46, 7_500),
}


def find_region_route_ids(network: TransitNetwork, region: Region) -> set[str]:
    declared_ids = {route.id for route in network.feed.routes.values() if region in route.regions}
    stop_indexes = network.find_stop_indexes(*REGION_CORES[region])
    return declared_ids | {
        route.id for index in stop_indexes for route in network.stop_routes[index]
    }
