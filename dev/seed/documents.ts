import { type DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

type Fields = Record<string, unknown>;

const mapValues = (fields: object, change: (value: unknown, name: string) => unknown): Fields =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, change(value, name)]));

const withTimestamps = (names: string[]) => (record: object) => {
  const document = mapValues(record, (value, name) =>
    names.includes(name) && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  );
  delete document.id;
  return document;
};

export const toTopLevelDocument = withTimestamps(['createdAt', 'expiresAt']);
export const toTripDocument = withTimestamps(['sentAt', 'joinedAt', 'lastReadAt', 'syncedAt']);

export const fromDocument = (snapshot: DocumentSnapshot): Fields => ({
  ...mapValues(snapshot.data() ?? {}, (value) => (value instanceof Timestamp ? value.toMillis() : value)),
  id: snapshot.id,
});
