from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from nadeuri.auth.hashing import compute_keyed_hash
from nadeuri.auth.tokens import AuthenticatedUser, InvalidTokenError, authenticate_token
from nadeuri.core.database import SessionDep
from nadeuri.settings import SettingsDep

# One IPv6 subscriber controls a whole network of this size.
IPV6_SUBSCRIBER_PREFIX_BITS = 64

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_user(
    credentials: BearerCredentials, session: SessionDep, settings: SettingsDep
) -> AuthenticatedUser:
    if credentials is None:
        raise InvalidTokenError("The Authorization header has no bearer token")
    return authenticate_token(session, settings.auth, credentials.credentials)


def get_client_network(host: str) -> str:
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_BITS), strict=False)
    return str(address.ipv4_mapped or network)


async def get_client_hash(request: Request, settings: SettingsDep) -> str:
    # Uvicorn takes the address from X-Forwarded-For only for proxies in FORWARDED_ALLOW_IPS.
    host = request.client.host if request.client else ""
    return compute_keyed_hash(settings.auth, "client", get_client_network(host))


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
ClientHash = Annotated[str, Depends(get_client_hash)]
