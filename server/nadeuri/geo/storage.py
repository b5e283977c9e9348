"""Stores what `nadeuri geo import` reads."""

from collections.abc import Mapping

from shapely.geometry.base import BaseGeometry
from sqlalchemy import ARRAY, String, any_, literal
from sqlmodel import Session, col

from nadeuri.content.rows import TableChanges, sync_rows
from nadeuri.geo.models import BoundaryRow, SpotRow


def replace_boundaries(session: Session, boundaries: Mapping[str, BaseGeometry]) -> TableChanges:
    """Remove the stored boundaries that `boundaries` lacks, since they would overlap new ones."""
    rows = [
        BoundaryRow(address_ko=address_ko, geometry_wkb=geometry.wkb)
        for address_ko, geometry in boundaries.items()
    ]
    return sync_rows(session, BoundaryRow, rows)


def store_spots(
    session: Session, rows_by_id: Mapping[str, SpotRow], *, removes_others: bool
) -> TableChanges:
    # One array parameter, because PostgreSQL limits an IN list to 65,535 parameters.
    is_listed = col(SpotRow.id) == any_(literal(list(rows_by_id), ARRAY(String)))
    scope = [] if removes_others else [is_listed]
    return sync_rows(session, SpotRow, rows_by_id.values(), *scope)
