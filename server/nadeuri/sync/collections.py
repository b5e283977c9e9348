from enum import StrEnum


class SyncCollection(StrEnum):
    TRIPS = "trips"
    TAXI_CARDS = "taxiCards"
    BOOKMARKS = "bookmarks"
    FAVORITE_PHRASES = "favoritePhrases"
    PROGRESS = "progress"
    PRACTICE_DATES = "practiceDates"
    RATINGS = "ratings"


MAX_RECORDS_PER_ACCOUNT = {
    SyncCollection.TRIPS: 200,
    SyncCollection.TAXI_CARDS: 1_000,
    SyncCollection.BOOKMARKS: 5_000,
    SyncCollection.FAVORITE_PHRASES: 5_000,
    SyncCollection.PROGRESS: 10_000,
    SyncCollection.PRACTICE_DATES: 10_000,
    SyncCollection.RATINGS: 10_000,
}
