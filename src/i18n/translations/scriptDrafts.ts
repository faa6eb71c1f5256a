export const scriptDrafts = {
  importErrors: {
    password: 'This PDF needs a password to open. Save a copy without the password, then import that.',
    not_pdf: 'This file is not a PDF. Export the script as a PDF, then import that.',
    unreadable: 'This PDF is damaged or incomplete and cannot be read. Download or export it again.',
    too_large: 'This file is larger than {{megabyteLimit}} MB. Compress the PDF, then import it again.',
    too_many_pages: 'This PDF has more than {{pageLimit}} pages. Import the part that you need.',
    terminated: 'This device ran out of memory while reading the PDF. Close other apps, then try again.',
    failed: 'The script was not imported. Check that this device has free space, then try again.',
  },
} as const;
