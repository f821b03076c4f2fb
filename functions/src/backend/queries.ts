import { chunk, uniq } from 'es-toolkit';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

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
