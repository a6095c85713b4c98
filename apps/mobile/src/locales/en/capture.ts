import type { LabelProblem } from '@meercart/screening';

export const capture = {
  title: 'Check a label',
  correctTitle: 'Correct the label',
  check: 'Check this label',
  forBarcode: 'Kept with barcode {{barcode}} for your next scan.',
  guide: {
    title: 'Photograph the ingredients',
    body: 'Get close, with the whole list and any allergen warning in view.',
    privacy: 'Photos are read on this phone and never leave it.',
    type: 'Type it in',
  },
  photos: {
    take: 'Take a photo',
    choose: 'Choose a photo',
    photo: 'Photo {{number}}',
    enlarge: 'Enlarge photo {{number}}',
    subject: 'the label',
    remove: 'Remove photo {{number}}',
    states: {
      reading: 'Reading the label…',
      blank:
        'We found no text. Try again closer and in good light, or type the list.',
      unreadable: 'We couldn’t read it. Try another photo, or type the list.',
    },
    hints: {
      more: 'For a curved pack, take several photos that overlap.',
      patchy:
        'Many words were hard to read. Remove the photo and try again: closer, upright and with no glare.',
      willCrop: 'You’ll crop the next photo before it is read.',
    },
    cropShort: 'Crop',
    crop: 'Crop each photo',
    cropDetail: {
      android: 'Trim it to the list and its warnings.',
      ios: 'The crop is square, so leave it off for a wide list.',
    },
    seeAll: 'See all that was read',
    seeAllOf: 'See all that was read from photo {{number}}',
    allTitle: 'All that was read',
    allHint:
      'If part of the list or a warning is missing from your text, copy it from here.',
    added: 'The photo’s text was added below what was there.',
    useAlone: 'Use only the photo’s text',
  },
  setbacks: {
    cameraDenied: {
      title: 'Meercart needs the camera',
      body: 'Allow it in settings to photograph a label, or choose a photo or type the list.',
    },
    pickFailed: {
      title: 'That photo couldn’t be opened',
      body: 'Try another, or type the list.',
    },
  },
  text: {
    label: 'Ingredients and allergen warnings',
    placeholder: 'Type or paste the list as the pack has it.',
    missing: 'Add the ingredient list first.',
    allRead_one: 'We recognise this ingredient. Compare it with the pack.',
    allRead_other:
      'We recognise all {{count}} ingredients. Compare them with the pack.',
    unread_one: 'We couldn’t read this. Tap to correct it.',
    unread_other: 'We couldn’t read these. Tap one to correct it.',
    correct: 'Correct “{{words}}”',
    moreUnread: 'and {{count, number}} more',
    tooLong:
      'This is {{length, number}} characters, and we can check {{most, number}}. Keep only the ingredients and allergen warnings.',
    problems: {
      no_list: 'We don’t see an ingredient list here yet.',
      cut_off:
        'The list looks unfinished. Look for a missing end or a missing bracket.',
      unsupported_language:
        'We can’t read this language. Look on the pack for a list in $t(common.labelLanguages), and use that alone.',
      too_deep: 'There are too many brackets inside brackets to check.',
    } satisfies Record<Exclude<LabelProblem, 'too_long'>, string>,
  },
  whole: {
    title: 'This is the whole label',
    detail:
      'The text matches the pack, with every “contains” and “may contain” warning.',
  },
  name: {
    label: 'Product name (optional)',
    tooLong: 'Keep the name to {{most}} characters.',
  },
  photoLost: {
    title: 'The photo couldn’t be kept',
    body: 'The phone may be out of space. The label was checked all the same.',
  },
};

export const attach = {
  title: 'Attach a barcode',
  body: 'Next time, scanning the pack opens this product.',
  replaces: 'Its barcode is {{barcode}}. A new one takes its place.',
  scan: 'Scan the barcode',
  attach: 'Attach',
  shopCode:
    'This is a shop’s own barcode. It means something different in every shop, so it can’t be attached.',
  notALabel: {
    title: 'There’s nothing to attach',
    body: 'A barcode can be attached only to a label that you photographed or typed.',
  },
  clash: {
    title: 'Which one should we keep?',
    body: 'Another product on this phone has that barcode. The one you keep gets the history and saved status of both, and the other is removed.',
    own: 'This label',
    otherLabel: 'Your earlier label',
    noVerdict: 'Checked for allergens only',
    noList: 'No ingredient list',
    keep: 'Keep this one',
    back: 'Use a different barcode',
  },
};
