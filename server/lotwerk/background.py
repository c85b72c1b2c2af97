"""The tasks that run beside the requests for the lifetime of a server process."""

import asyncio
from datetime import timedelta
from functools import partial

import socketio

from lotwerk.calcdocs.files import retry_unrendered_calcdocs
from lotwerk.chat.sockets import emit_message
from lotwerk.events.bus import Event, EventName
from lotwerk.events.listener import EventListener
from lotwerk.events.sockets import broadcast_missed_changes, emit_changed, emit_session_ended
from lotwerk.maintenance import delete_expired_data, run_periodically
from lotwerk.resources import Resources

PERIODIC_JOBS = [
    (delete_expired_data, timedelta(hours=1)),
    (retry_unrendered_calcdocs, timedelta(minutes=1)),
]


async def run_background_tasks(resources: Resources, socket_server: socketio.AsyncServer) -> None:
    async def emit_event(event: Event) -> None:
        match event.name:
            case EventName.CHANGED:
                await emit_changed(socket_server, event)
            case EventName.MESSAGE:
                await emit_message(socket_server, resources, event)
            case EventName.SESSION_ENDED:
                await emit_session_ended(socket_server, event)

    listener = EventListener(
        resources.settings,
        on_event=emit_event,
        on_connect=partial(broadcast_missed_changes, socket_server),
    )
    async with asyncio.TaskGroup() as task_group:
        task_group.create_task(listener.run_forever())
        for job, interval in PERIODIC_JOBS:
            task_group.create_task(run_periodically(job, resources, interval=interval))
