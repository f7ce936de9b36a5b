// In its own module so that the room page can import it without the schemas.
export const ROOM_NAMESPACE = '/room'
