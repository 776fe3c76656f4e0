import { NO_ANSWERS, ruleAnswersSchema } from '../../lawn/localRules/exceptions';
import { definePersisted } from '../persisted';

export const persistedRuleAnswers = definePersisted('ruleAnswers', ruleAnswersSchema, NO_ANSWERS, {
  label: 'answer about local rules',
});
