import { validateYupSchema, yupToFormErrors } from 'formik';

import { FORM_CONTEXT } from '@/testing/draft-fixtures';

import { cardFormSchema, toCardData } from '..';

const VALID_VALUES = {
  fullName: 'Maya Okafor',
  company: '',
  title: '',
  phones: [''],
  emails: [''],
  address: '',
  website: '',
};

function getErrors(changes) {
  const values = { ...VALID_VALUES, ...changes };
  return validateYupSchema(values, cardFormSchema).then(() => ({}), yupToFormErrors);
}

describe('card form', () => {
  it('accepts a name alone', async () => {
    expect(await getErrors({})).toEqual({});
  });

  it('accepts a company alone', async () => {
    expect(await getErrors({ fullName: '', company: 'Northlight' })).toEqual({});
  });

  it('rejects a card with neither name nor company', async () => {
    expect(await getErrors({ fullName: ' ' })).toEqual({ fullName: 'nameOrCompanyMissing' });
  });

  it.each(['maya', 'maya@example', 'ma ya@example.com', 'maya@example..com'])(
    'rejects the email %s',
    async (email) => {
      expect(await getErrors({ emails: [email] })).toEqual({ emails: ['emailInvalid'] });
    },
  );

  it('rejects a phone without digits', async () => {
    expect(await getErrors({ phones: ['mobile'] })).toEqual({ phones: ['phoneInvalid'] });
  });
});

describe('toCardData', () => {
  it('stores each phone once, in E.164', () => {
    const values = { ...VALID_VALUES, phones: ['(415) 555-0134', '', '+1 415 555 0134'] };

    expect(toCardData(values, FORM_CONTEXT).phones).toEqual(['+14155550134']);
  });
});
