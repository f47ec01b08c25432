CREATE TABLE conversations (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  clientId TEXT NOT NULL REFERENCES users (id),
  staffId TEXT NOT NULL REFERENCES users (id),
  creatorId TEXT NOT NULL REFERENCES users (id),
  -- 0 until the first message.
  lastMessageSeq INTEGER NOT NULL DEFAULT 0,
  UNIQUE (clientId, staffId)
) STRICT;
CREATE INDEX conversationsByStaff ON conversations (staffId, lastMessageSeq);

CREATE TABLE messages (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  conversationId TEXT NOT NULL REFERENCES conversations (id),
  senderId TEXT NOT NULL REFERENCES users (id),
  -- Derived from the conversation, so that an unread count is one index range.
  recipientId TEXT NOT NULL REFERENCES users (id),
  attachmentId TEXT,
  sentAt TEXT NOT NULL,
  readAt TEXT,
  text TEXT
) STRICT;
CREATE INDEX messagesByConversation ON messages (conversationId);
CREATE INDEX unreadMessages ON messages (recipientId, conversationId) WHERE readAt IS NULL;

CREATE TRIGGER setLastMessage AFTER INSERT ON messages BEGIN
  UPDATE conversations SET lastMessageSeq = new.seq WHERE id = new.conversationId;
END;
