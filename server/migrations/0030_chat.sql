CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  first_member_id uuid NOT NULL REFERENCES users,
  second_member_id uuid NOT NULL REFERENCES users,
  last_sequence integer NOT NULL DEFAULT 0,
  CHECK (first_member_id < second_member_id),
  UNIQUE (first_member_id, second_member_id)
);

-- Each member's view of a conversation, so that one index orders that member's list.
CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  other_user_id uuid NOT NULL REFERENCES users,
  -- Sending advances it too, so every later message is an unread one from the other member.
  read_sequence integer NOT NULL DEFAULT 0,
  last_message_at timestamptz,
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX ON conversation_members (user_id, last_message_at, conversation_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  -- 1, 2, 3 ... within the conversation, in commit order.
  sequence integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  client_id uuid NOT NULL,
  text text NOT NULL,
  -- No foreign key: the quote outlives a deleted listing.
  listing_id uuid,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (conversation_id, sequence),
  UNIQUE (client_id, sender_id, conversation_id)
);

CREATE TRIGGER delete_references AFTER DELETE ON messages
  FOR EACH ROW EXECUTE FUNCTION delete_content_references();

-- The layout is @socket.io/postgres-adapter's. It holds events too large for NOTIFY, for a minute.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
