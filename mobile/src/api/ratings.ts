import { command } from './commands';
import { pagedQuery, query } from './queries';

export const usePerson = query('getPerson');
export const usePersonReviews = pagedQuery('listPersonReviews');
export const useCarReviews = pagedQuery('listCarReviews');
export const useGivenRating = query('getGivenRating');
export const createRating = command('createRating');
