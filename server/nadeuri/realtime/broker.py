"""Forwards PostgreSQL notifications to the subscribers in this process."""

import asyncio
import logging
from collections.abc import Set

import psycopg
from sqlalchemy import make_url

from nadeuri.core.database import CONNECT_TIMEOUT_SECONDS
from nadeuri.realtime.topics import NOTIFY_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
# The listening connection only receives, so only TCP keepalives detect a dead peer.
KEEPALIVE_IDLE_SECONDS = 30


class Subscriber:
    """Coalesces notifications, so a slow client holds at most one per topic."""

    def __init__(self) -> None:
        self.topics: Set[str] = frozenset()
        self._changed_topics: set[str] = set()
        self._has_changes = asyncio.Event()

    def mark_changed(self, topic: str) -> None:
        self._changed_topics.add(topic)
        self._has_changes.set()

    async def wait_for_changes(self) -> set[str]:
        await self._has_changes.wait()
        self._has_changes.clear()
        changed_topics, self._changed_topics = self._changed_topics, set()
        return changed_topics


class Broker:
    """Holds one listening connection, from the first subscription until it is closed."""

    def __init__(self, database_url: str) -> None:
        url = make_url(database_url).set(drivername="postgresql")
        self._connection_url = url.render_as_string(hide_password=False)
        self._subscribers_by_topic: dict[str, set[Subscriber]] = {}
        self._listener_task: asyncio.Task[None] | None = None
        self._is_listening = False

    def replace_topics(self, subscriber: Subscriber, topics: Set[str]) -> None:
        """Each added topic is reported once, which covers the changes made before subscribing."""
        for topic in subscriber.topics - topics:
            self._subscribers_by_topic[topic].remove(subscriber)
            if not self._subscribers_by_topic[topic]:
                del self._subscribers_by_topic[topic]
        for topic in topics - subscriber.topics:
            self._subscribers_by_topic.setdefault(topic, set()).add(subscriber)
            if self._is_listening:
                subscriber.mark_changed(topic)
        subscriber.topics = topics
        if topics and self._listener_task is None:
            self._listener_task = asyncio.create_task(self._keep_listening())

    async def close(self) -> None:
        if self._listener_task:
            self._listener_task.cancel()
            await asyncio.wait([self._listener_task])

    async def _keep_listening(self) -> None:
        while True:
            try:
                await self._forward_notifications()
            except psycopg.Error as error:
                logger.warning("The listening connection failed: %s", type(error).__name__)
            self._is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
            self._is_listening = True
            # PostgreSQL does not keep the notifications sent while nothing was listening.
            for topic in self._subscribers_by_topic:
                self._dispatch_topic(topic)
            async for notification in connection.notifies():
                self._dispatch_topic(notification.payload)

    def _dispatch_topic(self, topic: str) -> None:
        for subscriber in self._subscribers_by_topic.get(topic, ()):
            subscriber.mark_changed(topic)
