"""One client's WebSocket: it sends subscriptions and receives the names of changed topics."""

import anyio
from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from nadeuri.auth.tokens import InvalidTokenError, authenticate_token
from nadeuri.realtime.broker import Broker, Subscriber
from nadeuri.realtime.schemas import Subscription
from nadeuri.realtime.topics import get_account_topic

# The name under which a client receives its own account's topic.
OWN_ACCOUNT_TOPIC = "account"
FIRST_MESSAGE_TIMEOUT_SECONDS = 10
MIN_MESSAGE_INTERVAL_SECONDS = 0.1


class LiveConnection:
    def __init__(self, websocket: WebSocket, broker: Broker) -> None:
        self._websocket = websocket
        self._broker = broker
        self._subscriber = Subscriber()
        self._token: str | None = None
        self._account_topic: str | None = None

    async def serve_client(self) -> None:
        await self._websocket.accept()
        try:
            async with anyio.create_task_group() as tasks:
                tasks.start_soon(self._receive_subscriptions)
                tasks.start_soon(self._send_changes)
        except* InvalidTokenError:
            # The client syncs in response, and the HTTP reply says why the token is refused.
            await self._websocket.send_text(OWN_ACCOUNT_TOPIC)
            await self._websocket.close(status.WS_1008_POLICY_VIOLATION, "Invalid token")
        except* (ValidationError, TimeoutError):
            await self._websocket.close(status.WS_1008_POLICY_VIOLATION, "Invalid subscription")
        except* OperationalError:
            await self._websocket.close(status.WS_1013_TRY_AGAIN_LATER, "Database unavailable")
        finally:
            self._broker.replace_topics(self._subscriber, set())

    async def _receive_subscriptions(self) -> None:
        with anyio.fail_after(FIRST_MESSAGE_TIMEOUT_SECONDS):
            subscription = await self._read_subscription()
        while True:
            await self._apply_subscription(subscription)
            await anyio.sleep(MIN_MESSAGE_INTERVAL_SECONDS)
            subscription = await self._read_subscription()

    async def _read_subscription(self) -> Subscription:
        message = await self._websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        # A binary frame has no text, and fails validation.
        return Subscription.model_validate_json(message.get("text") or "")

    async def _apply_subscription(self, subscription: Subscription) -> None:
        token = subscription.token
        self._account_topic = await self._authorize_account_topic(token) if token else None
        self._token = token
        topics = set(subscription.topics)
        if self._account_topic:
            topics.add(self._account_topic)
        self._broker.replace_topics(self._subscriber, topics)

    async def _send_changes(self) -> None:
        while True:
            for topic in sorted(await self._subscriber.wait_for_changes()):
                if self._token and topic == self._account_topic:
                    # The session may have been revoked since the subscription.
                    await self._authorize_account_topic(self._token)
                    await self._websocket.send_text(OWN_ACCOUNT_TOPIC)
                elif topic in self._subscriber.topics:
                    await self._websocket.send_text(topic)

    async def _authorize_account_topic(self, token: str) -> str:
        state = self._websocket.app.state

        def resolve_topic() -> str:
            with Session(state.engine) as session:
                return get_account_topic(authenticate_token(session, state.settings.auth, token).id)

        async with state.session_semaphore:
            return await run_in_threadpool(resolve_topic)
