from uuid import UUID

from apiflask import APIBlueprint

from ransel.announcements import money_collections, poll_results, polls, readers, service
from ransel.announcements.schemas import (
    AnnouncementEntity,
    AnnouncementInput,
    AnnouncementReadInput,
    AnnouncementUpdate,
    PaymentInput,
    PinInput,
    PollVoters,
    VoteInput,
)
from ransel.announcements.serializers import serialize_announcements
from ransel.auth.guard import get_current_user
from ransel.core.request import get_session
from ransel.sync.responses import serialize_entity

blueprint = APIBlueprint("announcements", __name__)


@blueprint.post("/announcements")
@blueprint.input(AnnouncementInput)
@blueprint.output(AnnouncementEntity, status_code=201)
def create_announcement(json_data: AnnouncementInput) -> AnnouncementEntity:
    announcement = service.create_announcement(get_session(), get_current_user(), json_data)
    return serialize_entity(serialize_announcements, announcement.id)


@blueprint.put("/announcements/<uuid:announcement_id>")
@blueprint.input(AnnouncementUpdate)
@blueprint.output(AnnouncementEntity)
def update_announcement(announcement_id: UUID, json_data: AnnouncementUpdate) -> AnnouncementEntity:
    service.update_announcement(get_session(), get_current_user(), announcement_id, json_data)
    return serialize_entity(serialize_announcements, announcement_id)


@blueprint.delete("/announcements/<uuid:announcement_id>")
@blueprint.output({}, status_code=204)
def delete_announcement(announcement_id: UUID) -> str:
    service.delete_announcement(get_session(), get_current_user(), announcement_id)
    return ""


@blueprint.put("/announcements/<uuid:announcement_id>/vote")
@blueprint.input(VoteInput)
@blueprint.output(AnnouncementEntity)
def set_vote(announcement_id: UUID, json_data: VoteInput) -> AnnouncementEntity:
    polls.set_vote(get_session(), get_current_user(), announcement_id, set(json_data.option_indexes))
    return serialize_entity(serialize_announcements, announcement_id)


@blueprint.get("/announcements/<uuid:announcement_id>/voters")
@blueprint.output(PollVoters)
def list_poll_voters(announcement_id: UUID) -> PollVoters:
    return poll_results.list_poll_voters(get_session(), get_current_user(), announcement_id)


@blueprint.put("/announcements/<uuid:announcement_id>/payment")
@blueprint.input(PaymentInput)
@blueprint.output(AnnouncementEntity)
def set_payment(announcement_id: UUID, json_data: PaymentInput) -> AnnouncementEntity:
    money_collections.set_payment(get_session(), get_current_user(), announcement_id, json_data.vipps_number)
    return serialize_entity(serialize_announcements, announcement_id)


@blueprint.put("/announcements/<uuid:announcement_id>/pin")
@blueprint.input(PinInput)
@blueprint.output(AnnouncementEntity)
def set_pinned(announcement_id: UUID, json_data: PinInput) -> AnnouncementEntity:
    service.set_pinned(get_session(), get_current_user(), announcement_id, is_pinned=json_data.is_pinned)
    return serialize_entity(serialize_announcements, announcement_id)


@blueprint.post("/announcements/read")
@blueprint.input(AnnouncementReadInput)
@blueprint.output({}, status_code=204)
def mark_announcements_read(json_data: AnnouncementReadInput) -> str:
    readers.mark_announcements_read(get_session(), get_current_user(), json_data.ids)
    return ""
