// Ids only have to differ from each other, and Hermes has no secure random source.
export { nanoid as newId } from 'nanoid/non-secure';
