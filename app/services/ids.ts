import { INVITE_ALPHABET, INVITE_CODE_LENGTH } from '@wayhuddle/domain';
import { getRandomValues } from 'expo-crypto';
import { customRandom } from 'nanoid';

const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

const randomBytes = (count: number) => getRandomValues(new Uint8Array(count));

export const newId: () => string = customRandom(ID_ALPHABET, 20, randomBytes);

export const newInviteCode: () => string = customRandom(INVITE_ALPHABET, INVITE_CODE_LENGTH, randomBytes);
