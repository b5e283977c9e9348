"""What a traveler should know about a planned day."""

from nadeuri.core.enums import Region
from nadeuri.plans.enums import NoteCode
from nadeuri.plans.planner import PlannedDay
from nadeuri.plans.schemas import PlanNote
from nadeuri.plans.timeline import Role
from nadeuri.plans.windows import MEAL_WINDOWS
from nadeuri.weather.conditions import Condition

WEATHER_NOTES = {
    Condition.RAIN: NoteCode.RAIN,
    Condition.RAINY_SEASON: NoteCode.RAINY_SEASON,
    Condition.HEAT: NoteCode.HEAT,
    Condition.COLD: NoteCode.COLD,
}


def list_day_notes(day: PlannedDay, region: Region) -> list[PlanNote]:
    frame = day.frame
    applies_by_code = {
        NoteCode.LATE_START: frame.starts_late,
        NoteCode.NO_FORECAST: frame.weather.is_seasonal,
        **{code: frame.weather.condition is condition for condition, code in WEATHER_NOTES.items()},
        NoteCode.FEWER_STOPS: len(day.stops) < frame.pace.min_stop_count,
        NoteCode.NO_LUNCH_STOP: _misses_lunch(day),
    }
    notes = [
        PlanNote(code=code, date=frame.date) for code, applies in applies_by_code.items() if applies
    ]
    if regions := sorted({stop.visit.place.region for stop in day.stops} - {region}):
        notes.append(PlanNote(code=NoteCode.BORROWED_PLACES, date=frame.date, regions=regions))
    return notes


def _misses_lunch(day: PlannedDay) -> bool:
    lunch = MEAL_WINDOWS[Role.LUNCH]
    return (
        day.stops[0].arrival_minute <= lunch.earliest_start
        and day.stops[-1].departure_minute > lunch.latest_start
        and all(stop.visit.role is not Role.LUNCH for stop in day.stops)
    )
