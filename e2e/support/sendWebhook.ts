import axios from 'axios';

export async function sendWebhook(webhookUrl: string) {
  await axios.post(webhookUrl, {
    object: 'reservation',
    event: 'reservation.updated',
  });
}
