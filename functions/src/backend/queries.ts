import { chunk, uniq } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

const MAX_VALUES_PER_FILTER = 30;

type Reader = Firestore | Transaction;

// Firestore's `in` filter, for any number of values
export async function whereIn<Data>(
  query: Query<Data>,
  field: string,
  values: string[],
  transaction?: Transaction,
): Promise<QueryDocumentSnapshot<Data>[]> {
  const queries = chunk(uniq(values), MAX_VALUES_PER_FILTER).map((group) => query.where(field, 'in', group));
  const answers = await Promise.all(
    queries.map((part) => (transaction ? transaction.get(part) : part.get())),
  );
  return answers.flatMap((answer) => answer.docs);
}

// Firestore's own getAll throws when given nothing.
export async function readEach<Data>(
  reader: Reader,
  references: DocumentReference<Data>[],
): Promise<DocumentSnapshot<Data>[]> {
  if (references.length === 0) return [];
  return (await reader.getAll(...(references as DocumentReference[]))) as DocumentSnapshot<Data>[];
}

// Each document is read through the schema, which brings an older format up to date.
export function collectionOf<Data extends DocumentData>(
  db: Firestore,
  name: string,
  schema: z.ZodType<Data>,
): CollectionReference<Data> {
  return db.collection(name).withConverter<Data>({
    toFirestore: (data: Data) => data,
    fromFirestore: (stored) => schema.parse(stored.data()),
  });
}

export function dataOf<Data>(documents: DocumentSnapshot<Data>[]): Data[] {
  return documents.flatMap((document) => document.data() ?? []);
}

// One document at a time, so that only what `slim` keeps of each is ever in memory together.
export async function streamWhereIn<Slim>(
  query: Query,
  field: string,
  values: string[],
  slim: (data: DocumentData) => Slim,
): Promise<Slim[]> {
  const found: Slim[] = [];
  await Promise.all(
    chunk(uniq(values), MAX_VALUES_PER_FILTER).map(async (group) => {
      const documents = query.where(field, 'in', group).stream() as AsyncIterable<unknown>;
      for await (const document of documents) found.push(slim((document as QueryDocumentSnapshot).data()));
    }),
  );
  return found;
}
